import * as z from 'zod';

import type { Edits } from '../../../shared/api/edits';
import type { Category, Settings, Urge } from '../../../shared/records';
import type { RecordKind } from '../../../shared/records/fieldGroups';
import { toIso } from '../../../shared/time';
import { ensureUsable, ensureWithinRecordLimit, UnusableFile } from './fileProblem';

const FORMAT = 'impulse-spending-pause-copy';
/** Raise it only for a change that an earlier release would misread. A new field is not one. */
const VERSION = 1;

export interface Copy {
  settings: Settings | undefined;
  categories: readonly Category[];
  urges: readonly Urge[];
  /** By id. With them, backup can tell which changes the copy has in it. */
  edits: ReadonlyMap<string, Edits>;
}

/** The text of a copy, around its urges and its edits. Each record has a line to itself. */
export function copyFrame(
  { settings, categories }: Pick<Copy, 'settings' | 'categories'>,
  now: number
): { start: string; middle: string; end: string } {
  const head = JSON.stringify({ format: FORMAT, version: VERSION, savedAt: toIso(now), settings });
  return {
    start: `${head.slice(0, -1)},\n"categories":[${copyLines(categories, true)}\n],\n"urges":[`,
    middle: '\n],\n"edits":{',
    end: '\n}}\n',
  };
}

function asLines(texts: string[], isFirst: boolean): string {
  return texts.map((text, index) => `${isFirst && index === 0 ? '' : ','}\n${text}`).join('');
}

export function copyLines(records: readonly object[], isFirst: boolean): string {
  const texts = records.map((record) => JSON.stringify(record));
  return asLines(texts, isFirst);
}

export function editLines(edits: readonly [id: string, Edits][], isFirst: boolean): string {
  const texts = edits.map(([id, made]) => `"${id}":${JSON.stringify(made)}`);
  return asLines(texts, isFirst);
}

/** A list's first line can start with a bracket too, as in `[ ] Lamp`. */
export function looksLikeJson(text: string): boolean {
  const start = text.slice(0, 200);
  return /^\s*(?:\[\s*)?\{\s*(?:"|\}|$)/.test(start) || start.includes(`"${FORMAT}"`);
}

const markSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
// The records stay unread here, so that a bad one blocks no other.
const unreadRecords = z.custom<unknown[]>(Array.isArray);
const contentsSchema = z.object({
  settings: z.unknown().optional(),
  categories: unreadRecords,
  urges: unreadRecords,
  edits: z.unknown().optional(),
});

export type UncheckedCopy = z.output<typeof contentsSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnusableFile('brokenCopy');
  }
}

export function parseCopy(text: string): UncheckedCopy {
  const json = parseJson(text);
  const version = markSchema.safeParse(json).data?.version;
  ensureUsable(version !== undefined, 'notACopy');
  ensureUsable(version <= VERSION, 'newerCopy');
  const contents = contentsSchema.safeParse(json).data;
  ensureUsable(contents !== undefined, 'brokenCopy');
  ensureWithinRecordLimit(contents.categories.length + contents.urges.length);
  return contents;
}

/** The line that `copyFrame` puts the first record of each kind on. */
export function firstRowsIn({ categories }: UncheckedCopy): Record<RecordKind, number> {
  return { settings: 1, category: 3, urge: categories.length + 5 };
}
