import type * as z from 'zod';

import type { Deletion } from '../../../../shared/api/edits';
import { editsSchema, type PageEnvelope } from '../../../../shared/api/wire';
import {
  categorySchema,
  idSchema,
  settingsSchema,
  urgeSchema,
} from '../../../../shared/records/schemas';
import type { Entry } from '../../storage/entries';

/** A page's records, each checked alone so that a bad one blocks no other. */
export interface Download {
  entries: Entry[];
  deletions: Map<string, Deletion>;
  unreadable: unknown[];
}

function readEntry(kind: Entry['kind'], schema: z.ZodType, raw: unknown): Entry | undefined {
  const { edits, ...fields }: Record<string, unknown> = Object(raw);
  const { data: record } = schema.safeParse(fields);
  if (!record) return undefined;
  const entry = { kind, record, queued: false } as Entry;
  if (edits === undefined) return entry;
  const { data } = editsSchema.safeParse(edits);
  return data && { ...entry, sync: { edits: data } };
}

export function readDownload(page: PageEnvelope): Download {
  const download: Download = { entries: [], deletions: new Map(), unreadable: [] };
  for (const [kind, schema, raws] of [
    ['settings', settingsSchema, page.settings ? [page.settings] : []],
    ['category', categorySchema, page.categories],
    ['urge', urgeSchema, page.urges],
  ] as const) {
    for (const raw of raws) {
      const entry = readEntry(kind, schema, raw);
      if (entry) download.entries.push(entry);
      else download.unreadable.push(raw);
    }
  }
  for (const id of page.removed) {
    if (idSchema.safeParse(id).success) download.deletions.set(id, page.deletions?.[id] ?? {});
  }
  return download;
}
