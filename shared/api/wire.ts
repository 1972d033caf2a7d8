import * as z from 'zod';

import { MAX_RECORDS_PER_PUSH } from '../limits';
import type { Category, IsoTime, Settings, Tombstone, Urge } from '../records';
import { categorySchema, timeSchema, tombstoneSchema, urgeSchema } from '../records/schemas';
import { type Deletion, type Edits, type WithEdits } from './edits';

/** The body of `POST /sync`. */
export interface Changes {
  urges: (WithEdits<Urge> | (Tombstone & Deletion))[];
  categories: (WithEdits<Category> | (Tombstone & Deletion))[];
  settings: WithEdits<Settings> | null;
  /** The cursor that the changes are based on. If the backup has moved on, they are turned back. */
  since?: IsoTime;
  checkpoint?: string;
}

/** The answer to `GET /sync`. */
export interface Page {
  urges: WithEdits<Urge>[];
  categories: WithEdits<Category>[];
  settings: WithEdits<Settings> | null;
  removed: string[];
  /** By id, for those in `removed` of which anything is known. */
  deletions?: Record<string, Deletion>;
  /** Sent back with the next call, so that the server can tell if it is an old copy of itself. */
  checkpoint?: string;
  /** The checkpoint that was sent is too old to check, so the client should compare all it has. */
  mayHaveForgotten?: boolean;
  /** When the server last found that it had been put back from a copy. */
  restoredAt?: IsoTime;
  /** When the backup was last written to. Only on the first page, and not if it is empty. */
  changedAt?: IsoTime;
  /** When a client that does not merge by field sent a change, if that was lately. */
  plainPushAt?: IsoTime;
  wipedAt: IsoTime | null;
  cursor: IsoTime;
  more: boolean;
  serverNow: IsoTime;
}

const MAX_EDITS_LENGTH = 8_192;
const authorSchema = z.string().min(1).max(24);
const authorsSchema = z.record(authorSchema, z.int()).optional();

export const editsSchema: z.ZodType<Edits> = z
  .record(
    z.string(),
    z.object({
      by: authorSchema,
      at: z.int(),
      seen: authorsSchema,
      also: authorsSchema,
    })
  )
  .refine((edits) => JSON.stringify(edits).length <= MAX_EDITS_LENGTH, 'too many edits');

export const deletionSchema: z.ZodType<Deletion> = z.object({
  seen: editsSchema.optional(),
  wipedAt: timeSchema.optional(),
});

// The envelopes leave records unread, so that one bad record cannot block the others.
const unreadRecords = z.array(z.unknown());

export const changesEnvelopeSchema = z
  .object({
    urges: unreadRecords.default([]),
    categories: unreadRecords.default([]),
    settings: z.unknown().default(null),
    since: timeSchema.optional(),
    checkpoint: z.string().optional(),
  })
  .refine(({ urges, categories }) => urges.length + categories.length <= MAX_RECORDS_PER_PUSH, {
    error: `at most ${MAX_RECORDS_PER_PUSH} records can be sent at once`,
  });

export const pageEnvelopeSchema = z.object({
  urges: unreadRecords,
  categories: unreadRecords,
  settings: z.unknown(),
  removed: z.array(z.string()),
  deletions: z.record(z.string(), deletionSchema).optional(),
  checkpoint: z.string().optional(),
  mayHaveForgotten: z.boolean().optional(),
  restoredAt: timeSchema.optional(),
  changedAt: timeSchema.optional(),
  plainPushAt: timeSchema.optional(),
  wipedAt: timeSchema.nullable(),
  cursor: timeSchema,
  more: z.boolean(),
  serverNow: timeSchema,
});
export type PageEnvelope = z.infer<typeof pageEnvelopeSchema>;

export const pushResultSchema = z.object({
  rejected: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
  /** With `serverNow`, only for a push that gave `since`. */
  cursor: timeSchema.optional(),
  serverNow: timeSchema.optional(),
  checkpoint: z.string().optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const tokenAnswerSchema = z.object({
  access_token: z.string().min(1),
  token_type: z.string(),
  user_id: z.string().min(1),
  email: z.string(),
});
export type TokenAnswer = z.infer<typeof tokenAnswerSchema>;

/** The answer to `GET /account`. */
export const accountSchema = z.object({ records: z.int() });

/** What a 401 adds for a token whose account has been deleted. */
export const accountDeletedSchema = z.object({
  accountDeleted: z.object({ wipedAt: timeSchema.nullable() }),
});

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
