import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod';

import { CURRENCIES, minorPerMajor } from '../currencies';
import { MAX_PRICE_MAJOR, NOTE_LIMIT, URGE_NAME_LIMIT } from '../limits';
import { isLink, MAX_LINK_LENGTH } from '../links';
import { toMillis } from '../time';
import { coolHoursSchema, idSchema, recordSchema, textSchema, timeSchema } from './fields';

export const urgeNameSchema = textSchema(URGE_NAME_LIMIT).min(1, 'required');
export const noteSchema = textSchema(NOTE_LIMIT);

/** A field that belongs with others also goes in `fieldGroups.ts`. */
export const urgeSchema = recordSchema({
  id: idSchema,
  /** The id that it had first, if it was deleted and brought back. */
  originalId: idSchema.nullish(),
  updatedAt: timeSchema,
  name: urgeNameSchema,
  priceMinor: z.int().positive(),
  currency: z.enum(CURRENCIES),
  categoryId: idSchema.nullable(),
  note: noteSchema.nullable(),
  /** The shop's page. */
  link: z
    .string()
    .refine(isLink, `must be an http or https address of at most ${MAX_LINK_LENGTH} characters`)
    .nullish(),
  parkedAt: timeSchema,
  /** Set by "Wait again", which moves `parkedAt`. */
  firstParkedAt: timeSchema.nullish(),
  coolHours: coolHoursSchema,
  endsAt: timeSchema,
  /** Stays `cooling` past `endsAt`: the clock never writes. Only an undo stores `ready`. */
  status: z.enum(['cooling', 'ready', 'kept', 'bought']),
  decidedAt: timeSchema.nullable(),
  /** When the user entered the decision, whatever day they gave it. Undo counts from here. */
  decisionEnteredAt: timeSchema.nullish(),
  /** True for a purchase made outside the app, which never waited. */
  neverParked: z.boolean().nullish(),
  deleted: z.literal(false),
})
  .refine((urge) => urge.priceMinor <= MAX_PRICE_MAJOR * minorPerMajor(urge.currency), {
    path: ['priceMinor'],
    error: `must be at most ${MAX_PRICE_MAJOR} in major units`,
  })
  .refine(
    (urge) =>
      toMillis(urge.endsAt) === toMillis(urge.parkedAt) + urge.coolHours * millisecondsInHour,
    { path: ['endsAt'], error: 'must equal parkedAt plus coolHours' }
  )
  .refine(
    (urge) => (urge.decidedAt !== null) === (urge.status === 'kept' || urge.status === 'bought'),
    { path: ['decidedAt'], error: 'must be set exactly when the urge is kept or bought' }
  );

export type Urge = z.output<typeof urgeSchema>;
export type UrgeStatus = Urge['status'];
