import type { Figure } from './figures';

// A shop writes in its own language, whatever the app's is. The words are model-translated.

/** A pattern for any of the phrases, which have commas between them. */
const anyOf = (phrases: string): string => `(?:${phrases.split(/,\s+/).join('|')})`;

const SAVE = anyOf(`save, you save, spare, spar, sparen sie, économisez, économise, ahorra, ahorre,
  risparmia, bespaar, oszczędź, zaoszczędź, oszczędzasz, spara`);
const GET = anyOf('get, take, enjoy, extra, an extra, sichere dir, obtenez, krijg, odbierz, få');
const UP_TO = anyOf("up to, bis zu, jusqu'à, hasta, fino a, tot, do, upp till");
const DISCOUNT = anyOf(`discount, coupon, cashback, rabatt, réduction, remise, descuento, sconto,
  korting, rabat, rabatu, zniżki, taniej`);
const FREE = anyOf('free, gratis, kostenloser, gratuite, offerte, gratuita, darmowa, fri');
const SHIPPING = anyOf(`shipping, delivery, versand, versandkostenfrei, livraison, envío,
  spedizione, verzending, dostawa, wysyłka, frakt`);
const OVER = anyOf('over, on orders over, from, ab, dès, a partir de, da, vanaf, od, över');
const PAYMENTS_OF = anyOf(
  'payments of, instalments of, installments of, raten à, rate da, raty po'
);
const MONTH = anyOf('mo, month, monat, mois, mes, mese, maand, mies, miesiąc, mån');
const ON = anyOf('on the, on, the, auf, sur, en, su, op, na, på');
const COSTS = anyOf(`for, from, only, just, now, für, ab, nur, jetzt, pour, à, dès, seulement, por,
  desde, solo, voor, vanaf, nu, za, od, tylko, teraz, för, från, endast`);

/** A phrase stays on its amount's line. */
const SPACE = '[^\\S\\n]?';
const ending = (pattern: string): RegExp =>
  new RegExp(`(?<![\\p{L}'-])${pattern}:?${SPACE}$`, 'iu');
const starting = (pattern: string): RegExp => new RegExp(`^${SPACE}${pattern}(?![\\p{L}-])`, 'iu');

const OFFER_BEFORE = ending(
  `(?:(?:${SAVE}|${DISCOUNT})(?: ${UP_TO})?|(?:${FREE} )?${SHIPPING}(?: ${FREE})?(?: ${OVER})?|${PAYMENTS_OF})`
);
const OFFER_AFTER = starting(`(?:off|(?:d[ei] )?(?:${DISCOUNT}|${SHIPPING})|(?:/|per )${MONTH})`);
const LEADS_TO_OFFER = ending(`(?:(?:${GET}|${UP_TO}|${COSTS})\\s){1,3}`);
const LEADS_TO_PRICE = ending(`${COSTS}(?: ${COSTS})?`);
const LEADS_TO_NAME = starting(ON);

/** No phrase is longer, so a long text costs no more than a short one. */
const REACH = 40;

/** A capital letter inside a clause belongs to a name, as in "Apocalypse Now $12". */
function lengthBefore(phrase: RegExp, { before }: Figure): number {
  const near = before.slice(-REACH);
  const found = phrase.exec(near);
  if (!found) return 0;
  const isInName = /^\p{Lu}/u.test(found[0]) && /\p{L} $/u.test(near.slice(0, found.index));
  return isInName ? 0 : found[0].length;
}

const lengthAtStart = (phrase: RegExp, text: string): number => phrase.exec(text)?.[0].length ?? 0;

export interface AmountPhrase {
  start: number;
  end: number;
  /** A saving, a delivery charge or an instalment, which is not what the thing costs. */
  isOffer: boolean;
}

/** An amount with the words that belong to it: "only $12", "save $20 on". */
export function phraseOf(figure: Figure): AmountPhrase {
  const { start, end, before, after } = figure;
  const [lead, tail] = [lengthBefore(OFFER_BEFORE, figure), lengthAtStart(OFFER_AFTER, after)];
  if (lead + tail === 0) {
    // A lone word between two amounts stays: it shows that both have a label, in any language.
    const isLabel = start > before.length && /^\P{L}*\p{L}+\P{L}*$/u.test(before);
    return {
      start: isLabel ? start : start - lengthBefore(LEADS_TO_PRICE, figure),
      end,
      isOffer: false,
    };
  }
  return {
    start: start - (lead || lengthBefore(LEADS_TO_OFFER, figure)),
    end: end + tail + lengthAtStart(LEADS_TO_NAME, after.slice(tail)),
    isOffer: true,
  };
}
