import * as z from 'zod';

import { MAX_RECORDS_PER_PUSH } from '../limits';
import type { Category, IsoTime, Settings, Tombstone, Urge } from '../records';
import { categorySchema, timeSchema, tombstoneSchema, urgeSchema } from '../records/schemas';

/** The body of `POST /sync`. */
export interface Changes {
  urges: (Urge | Tombstone)[];
  categories: (Category | Tombstone)[];
  settings: Settings | null;
}

/** The answer to `GET /sync`. */
export interface Page {
  urges: Urge[];
  categories: Category[];
  settings: Settings | null;
  removed: string[];
  wipedAt: IsoTime | null;
  cursor: IsoTime;
  more: boolean;
  serverNow: IsoTime;
}

// The envelopes leave records unread, so that one bad record cannot block the others.
const unreadRecords = z.array(z.unknown());

export const changesEnvelopeSchema = z
  .object({
    urges: unreadRecords.default([]),
    categories: unreadRecords.default([]),
    settings: z.unknown().default(null),
  })
  .refine(({ urges, categories }) => urges.length + categories.length <= MAX_RECORDS_PER_PUSH, {
    error: `at most ${MAX_RECORDS_PER_PUSH} records can be sent at once`,
  });

export const pageEnvelopeSchema = z.object({
  urges: unreadRecords,
  categories: unreadRecords,
  settings: z.unknown(),
  removed: z.array(z.string()),
  wipedAt: timeSchema.nullable(),
  cursor: timeSchema,
  more: z.boolean(),
  serverNow: timeSchema,
});
export type PageEnvelope = z.infer<typeof pageEnvelopeSchema>;

export const pushResultSchema = z.object({
  rejected: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const tokenAnswerSchema = z.object({
  access_token: z.string().min(1),
  token_type: z.string(),
  user_id: z.string().min(1),
  email: z.string(),
});
export type TokenAnswer = z.infer<typeof tokenAnswerSchema>;

export const healthSchema = z.object({ ok: z.boolean(), serverNow: timeSchema });
export type Health = z.infer<typeof healthSchema>;

const RECORD_SCHEMAS = { urge: urgeSchema, category: categorySchema };

export function readRecord<Kind extends keyof typeof RECORD_SCHEMAS>(
  kind: Kind,
  raw: unknown
): z.ZodSafeParseResult<z.output<(typeof RECORD_SCHEMAS)[Kind]> | Tombstone>;
export function readRecord(
  kind: keyof typeof RECORD_SCHEMAS,
  raw: unknown
): z.ZodSafeParseResult<Urge | Category | Tombstone> {
  const isDeleted = typeof raw === 'object' && raw !== null && 'deleted' in raw && raw.deleted;
  return (isDeleted ? tombstoneSchema : RECORD_SCHEMAS[kind]).safeParse(raw);
}
