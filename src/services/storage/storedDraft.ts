import type { Records } from './records';

const DOCUMENT = 'parkDraft';

/** The Park form's fields, beside the time of the last change to them. */
type StoredDraft = { typedAt?: number } | null | undefined;

export function readDraft(records: Records): object | null {
  const stored = records.readDocument(DOCUMENT) as StoredDraft;
  if (!stored) return null;
  const { typedAt: _typedAt, ...fields } = stored;
  return fields;
}

export function writeDraft(records: Records, fields: object | null, now: number): Promise<void> {
  return records.updateDocument(DOCUMENT, () => fields && { ...fields, typedAt: now });
}

/** "Delete all data" on another device takes the draft too, unless it was typed afterwards. */
export async function eraseDraftUpTo(records: Records, wipedAt: number): Promise<void> {
  if (!readDraft(records)) return;
  await records.updateDocument(DOCUMENT, (stored) =>
    ((stored as StoredDraft)?.typedAt ?? 0) > wipedAt ? stored : null
  );
}
