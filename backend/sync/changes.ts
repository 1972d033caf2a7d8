import type * as z from 'zod';

import { SETTINGS_ID } from '../../shared/records';
import type { Category, Settings, Urge } from '../../shared/records';
import { settingsSchema } from '../../shared/records/schemas';
import { readRecord, type changesEnvelopeSchema, type PushResult } from '../../shared/api/wire';
import { describeIssues } from '../refusal';

export type ChangesEnvelope = z.output<typeof changesEnvelopeSchema>;
export type Rejection = PushResult['rejected'][number];

export type Change =
  | { kind: 'urge' | 'category' | 'settings'; id: string; record: Urge | Category | Settings }
  | { kind: 'removed'; id: string; record: null };

export function removalOf(id: string): Change {
  return { kind: 'removed', id, record: null };
}

function claimedId(raw: unknown): string | null {
  const id = typeof raw === 'object' && raw !== null && 'id' in raw ? raw.id : null;
  return typeof id === 'string' ? id : null;
}

/** Checks each record alone, so that a bad one blocks no other. */
export function readChanges(envelope: ChangesEnvelope): {
  changes: Change[];
  rejected: Rejection[];
} {
  const changes: Change[] = [];
  const rejected: Rejection[] = [];

  const read = (kind: 'urge' | 'category', raw: unknown): void => {
    const { data: record, error } = readRecord(kind, raw);
    if (error) rejected.push({ id: claimedId(raw), reason: describeIssues(error) });
    else changes.push(record.deleted ? removalOf(record.id) : { kind, id: record.id, record });
  };
  // Categories get the earlier stamps, so that a pull meets them before their urges.
  for (const raw of envelope.categories) read('category', raw);
  for (const raw of envelope.urges) read('urge', raw);

  if (envelope.settings !== null) {
    const { data: record, error } = settingsSchema.safeParse(envelope.settings);
    if (error) rejected.push({ id: SETTINGS_ID, reason: describeIssues(error) });
    else changes.push({ kind: 'settings', id: SETTINGS_ID, record });
  }
  return { changes, rejected };
}
