import * as z from 'zod';

import type { Currency } from '../../../shared/currencies';
import { MAX_SHARED_LENGTH } from '../../../shared/limits';
import { isLink } from '../../../shared/links';
import type { Urge } from '../../../shared/records';
import { coolHoursSchema, noteSchema } from '../../../shared/records/schemas';
import { dayFieldSchemas } from '../days/dayFields';
import type { PickedDay } from '../days/days';
import type { Formats } from '../formats';
import { priceOf } from '../money/amounts';
import { emptyPrice, filledPrice, priceFieldsSchema, priceSchema } from '../money/priceSchema';
import type { PriceFormat } from '../money/readings';
import { cleanLink, extractLinks } from '../shops/cleanLink';
import type { SharedItem } from '../shops/splitShared';
import { typedUrgeName } from '../typedNames';
import type { TypedWords } from '../typedWords';
import type { UrgeDetails } from './urges';

/** What the form holds, right or wrong. A stored draft is checked against it. */
export const urgeFieldsSchema = z.object({
  name: z.string(),
  price: priceFieldsSchema,
  link: z.string(),
  note: z.string(),
  categoryId: z.string().nullable(),
  /** A starter category, which is made only when the urge is saved. */
  starter: z.object({ name: z.string(), emoji: z.string() }).nullable(),
  coolHours: z.number(),
  /** Only a decided urge has these. */
  day: z.string().optional(),
  timeOfDay: z.string().optional(),
});

export type UrgeFields = z.output<typeof urgeFieldsSchema>;
export type UrgeValues = UrgeDetails & Pick<UrgeFields, 'starter'> & Partial<PickedDay>;
/** The fields that describe the thing itself. */
export type ItemFields = Pick<UrgeFields, 'name' | 'price' | 'link' | 'note'>;

const linkSchema = z.string().transform((typed, context) => {
  if (typed.trim() === '') return null;
  const link =
    typed.length > MAX_SHARED_LENGTH ? typed : (cleanLink(typed) ?? extractLinks(typed).links[0]);
  if (link !== undefined && isLink(link)) return link;
  context.addIssue(link === undefined ? 'notALink' : 'tooLong');
  return z.NEVER;
});

export function urgeFormSchema(
  format: PriceFormat,
  words: TypedWords
): z.ZodType<UrgeValues, UrgeFields> {
  return urgeFieldsSchema
    .extend({
      name: typedUrgeName,
      price: priceSchema(format),
      link: linkSchema,
      note: noteSchema.transform((note) => note || null),
      coolHours: coolHoursSchema,
      timeOfDay: dayFieldSchemas(words).timeOfDay.optional(),
    })
    .transform(({ price, ...rest }) => ({
      ...rest,
      priceMinor: price.minor,
      currency: price.currency,
    }));
}

export function emptyItem(currency: Currency): ItemFields {
  return { name: '', price: emptyPrice(currency), link: '', note: '' };
}

export function itemOfUrge(urge: Urge, formats: Formats): ItemFields {
  return {
    name: urge.name,
    price: filledPrice(priceOf(urge), formats),
    link: urge.link ?? '',
    note: urge.note ?? '',
  };
}

export function itemOfShared(
  { name, price, choices, link }: SharedItem,
  currency: Currency,
  formats: Formats
): ItemFields {
  return {
    name,
    price: price ? filledPrice(price, formats) : emptyPrice(currency, choices),
    link: link ?? '',
    note: '',
  };
}

const ITEM_FIELDS = ['name', 'price', 'link', 'note'] as const;

function isEmpty(value: ItemFields[keyof ItemFields]): boolean {
  return typeof value === 'string'
    ? value.trim() === ''
    : isEmpty(value.text) && value.offered.length === 0;
}

export function hasText(item: ItemFields): boolean {
  return ITEM_FIELDS.some((name) => !isEmpty(item[name]));
}

/** Leaves out the fields that say nothing. */
export function filledPart(item: Partial<ItemFields>): Partial<ItemFields> {
  return Object.fromEntries(Object.entries(item).filter(([, value]) => !isEmpty(value)));
}

export function wouldOverwrite(current: ItemFields, changes: Partial<ItemFields>): boolean {
  const contentOf = (value: ItemFields[keyof ItemFields]): string =>
    typeof value === 'string' ? value : JSON.stringify([value.text, value.currency, value.offered]);
  return ITEM_FIELDS.some((name) => {
    const change = changes[name];
    return (
      change !== undefined &&
      !isEmpty(current[name]) &&
      contentOf(change) !== contentOf(current[name])
    );
  });
}
