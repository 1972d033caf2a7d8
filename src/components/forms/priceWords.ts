import { minorPerMajor, type Currency } from '../../../shared/currencies';
import { MAX_PRICE_MAJOR } from '../../../shared/limits';
import type { Formats } from '../../domain/formats';
import type { Money } from '../../domain/money/amounts';
import type { PriceProblem } from '../../domain/money/readings';
import { t } from '../../i18n';

const EXAMPLE_MINOR = 1299;

export function priceProblemText(
  problem: PriceProblem,
  currency: Currency,
  formats: Formats
): string {
  return t(`fieldProblem.price.${problem}`, {
    currency,
    example: formats.priceText({ minor: EXAMPLE_MINOR, currency }),
    limit: formats.money({ minor: MAX_PRICE_MAJOR * minorPerMajor(currency), currency }),
  });
}

export function choiceLabel(choice: Money, choices: readonly Money[], formats: Formats): string {
  // Intl gives `$` or `kr` for the region's currency, whichever that is.
  const hasOneCurrency = choices.every(({ currency }) => currency === choice.currency);
  return hasOneCurrency ? formats.money(choice) : `${formats.priceText(choice)} ${choice.currency}`;
}
