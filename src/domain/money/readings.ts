import type { Currency } from '../../../shared/currencies';
import type { Money } from './amounts';
import type { Figure } from './figures';
import { toMinor, type NumberProblem, type WrittenNumber } from './toMinor';

export interface PriceFormat {
  /** For an amount with no sign, and for a sign that it shares with other currencies. */
  currency: Currency;
  decimalMark: string;
}

/** One way to take a figure. */
export interface Candidate {
  number: WrittenNumber;
  /** None of ours, for a sign such as `¥`. */
  currencies: readonly Currency[];
}

export type PriceProblem =
  | NumberProblem
  | 'required'
  | 'notANumber'
  | 'exponent'
  | 'negative'
  | 'tooLong'
  | 'unknownCurrency'
  | 'whichAmount'
  | 'whichCurrency';

/** `choices` are what the text could mean, for the user to pick from. */
export type PriceReading = Money | { problem: PriceProblem; choices?: Money[] };

const MAX_CHOICES = 8;

/** What the signs on a figure allow, or undefined where it has none. */
export function currenciesOf(
  { signBefore, signAfter, number }: Figure,
  own: Currency
): readonly Currency[] | undefined {
  if (number.hasEuroInside) return ['EUR'];
  const [first, second] = [signBefore?.currencies, signAfter?.currencies];
  if (!first || !second) return first ?? second;
  const common = first.filter((currency) => second.includes(currency));
  if (common.length > 0 || first.length === 0 || second.length === 0) return common;
  // One of the two is then a word that looks like a sign, as in `$5 ft` or `fr. 49 kr`.
  const either = [...first, ...second];
  return either.includes(own) ? [own] : either;
}

export function candidateOf(figure: Figure, currencies: readonly Currency[]): Candidate {
  const { number, isInCents } = figure;
  return {
    number: isInCents ? { digits: '0', cents: number.digits.padStart(2, '0') } : number,
    currencies,
  };
}

function readingsOf({ number, currencies }: Candidate, format: PriceFormat): PriceReading[] {
  if (currencies.length === 0) return [{ problem: 'unknownCurrency' }];
  return (currencies.includes(format.currency) ? [format.currency] : currencies).map((currency) => {
    const minor = toMinor(number, currency, format.decimalMark);
    if (typeof minor === 'number') return { minor, currency };
    const asThousands = toMinor(number, currency, null);
    return typeof asThousands === 'number'
      ? { problem: minor, choices: [{ minor: asThousands, currency }] }
      : { problem: minor };
  });
}

function distinct<Item>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

export function choicesOf(reading: PriceReading): Money[] {
  return 'minor' in reading ? [reading] : (reading.choices ?? []);
}

/** An amount only if every candidate comes to the same one. */
export function readCandidates(
  candidates: readonly Candidate[],
  format: PriceFormat
): PriceReading {
  const readings = distinct(candidates.flatMap((candidate) => readingsOf(candidate, format)));
  const [first = { problem: 'notANumber' }] = readings;
  const choices = distinct(readings.flatMap(choicesOf)).slice(0, MAX_CHOICES);
  if (readings.length === 1 || choices.length === 0) return first;
  const isOneNumber =
    distinct(candidates.map(({ number }) => [number.digits, number.cents])).length === 1;
  return { problem: isOneNumber ? 'whichCurrency' : 'whichAmount', choices };
}
