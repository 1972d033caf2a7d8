import * as z from 'zod';

import type { Deletion, Edits } from '../../shared/api/edits';
import { deletionSchema, editsSchema, readRecord } from '../../shared/api/wire';
import type { changesEnvelopeSchema, PushResult } from '../../shared/api/wire';
import { SETTINGS_ID } from '../../shared/records';
import type { Category, Settings, Urge } from '../../shared/records';
import type { RecordKind } from '../../shared/records/fieldGroups';
import { settingsSchema } from '../../shared/records/schemas';
import { describeIssues } from '../refusal';

export type ChangesEnvelope = z.output<typeof changesEnvelopeSchema>;
export type Rejection = PushResult['rejected'][number];

export interface Revision {
  kind: RecordKind;
  id: string;
  record: Urge | Category | Settings;
  edits?: Edits;
}

export type Change = Revision | { kind: 'removed'; id: string; deletion: Deletion };

const editsFieldSchema = z.object({ edits: editsSchema.optional() });

function isObject(raw: unknown): raw is Record<string, unknown> {
  return typeof raw === 'object' && raw !== null && !Array.isArray(raw);
}

/** The change that a pushed record asks for, or why it is invalid. */
export function readChange(kind: RecordKind, raw: unknown): Change | Rejection {
  const { edits, ...fields } = isObject(raw) ? raw : {};
  const rejection = (error: z.ZodError): Rejection => {
    const claimedId = typeof fields.id === 'string' ? fields.id : null;
    return { id: kind === 'settings' ? SETTINGS_ID : claimedId, reason: describeIssues(error) };
  };

  const input = isObject(raw) ? fields : raw;
  const read = kind === 'settings' ? settingsSchema.safeParse(input) : readRecord(kind, input);
  if (read.error) return rejection(read.error);
  const record = read.data;
  const id = kind !== 'settings' && 'id' in record ? record.id : SETTINGS_ID;

  if (kind !== 'settings' && 'deleted' in record && record.deleted) {
    const { data: deletion, error } = deletionSchema.safeParse(fields);
    return error ? rejection(error) : { kind: 'removed', id, deletion };
  }
  const { data, error } = editsFieldSchema.safeParse({ edits });
  return error ? rejection(error) : { kind, id, record: record as Revision['record'], ...data };
}

/** Checks each record alone, so that a bad one blocks no other. */
export function readChanges({ categories, urges, settings }: ChangesEnvelope): {
  changes: Change[];
  rejected: Rejection[];
} {
  const results = [
    // Categories get the earlier stamps, so that a pull meets them before their urges.
    ...categories.map((raw) => readChange('category', raw)),
    ...urges.map((raw) => readChange('urge', raw)),
    ...(settings === null ? [] : [readChange('settings', settings)]),
  ];
  return {
    changes: results.filter((result) => 'kind' in result),
    rejected: results.filter((result) => 'reason' in result),
  };
}
