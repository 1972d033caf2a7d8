import * as z from 'zod';

import type { Category, Settings, Urge } from '../../../shared/records';
import { categorySchema, settingsSchema, urgeSchema } from '../../../shared/records/schemas';
import { toIso } from '../../../shared/time';
import {
  ensureUsable,
  ensureWithinRecordLimit,
  UnusableFile,
  type UnreadableRow,
} from './fileProblem';

const FORMAT = 'impulse-spending-pause-copy';
/** Raise it only for a change that an earlier release would misread. A new field is not one. */
const VERSION = 1;

export interface Copy {
  settings: Settings | undefined;
  categories: readonly Category[];
  urges: readonly Urge[];
}

/** The text of a copy, around its urges. Each record has a line to itself. */
export function copyFrame(
  { settings, categories }: Omit<Copy, 'urges'>,
  now: number
): { start: string; end: string } {
  const head = JSON.stringify({ format: FORMAT, version: VERSION, savedAt: toIso(now), settings });
  return {
    start: `${head.slice(0, -1)},\n"categories":[${copyLines(categories, true)}\n],\n"urges":[`,
    end: '\n]}\n',
  };
}

export function copyLines(records: readonly object[], isFirst: boolean): string {
  return records
    .map((record, index) => `${isFirst && index === 0 ? '' : ','}\n${JSON.stringify(record)}`)
    .join('');
}

/** A list's first line can start with a bracket too, as in `[ ] Lamp`. */
export function looksLikeJson(text: string): boolean {
  const start = text.slice(0, 200);
  return /^\s*(?:\[\s*)?\{\s*(?:"|\}|$)/.test(start) || start.includes(`"${FORMAT}"`);
}

const markSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
// The records stay unread here, so that a bad one blocks no other.
const contentsSchema = z.object({
  settings: z.unknown().optional(),
  categories: z.array(z.unknown()),
  urges: z.array(z.unknown()),
});

export interface UncheckedRecord {
  kind: 'settings' | 'category' | 'urge';
  raw: unknown;
  row: number;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnusableFile('brokenCopy');
  }
}

export function recordsInCopy(text: string): UncheckedRecord[] {
  const json = parseJson(text);
  const version = markSchema.safeParse(json).data?.version;
  ensureUsable(version !== undefined, 'notACopy');
  ensureUsable(version <= VERSION, 'newerCopy');
  const contents = contentsSchema.safeParse(json).data;
  ensureUsable(contents !== undefined, 'brokenCopy');
  const { settings, categories, urges } = contents;
  ensureWithinRecordLimit(categories.length + urges.length);

  const from = (
    kind: UncheckedRecord['kind'],
    raws: unknown[],
    firstRow: number
  ): UncheckedRecord[] => raws.map((raw, index) => ({ kind, raw, row: firstRow + index }));
  // The lines that `copyFrame` puts them on.
  return [
    ...from('settings', settings ? [settings] : [], 1),
    ...from('category', categories, 3),
    ...from('urge', urges, categories.length + 5),
  ];
}

export type CheckedRecord =
  | { kind: 'settings'; record: Settings }
  | { kind: 'category'; record: Category }
  | { kind: 'urge'; record: Urge };

const SCHEMAS = { settings: settingsSchema, category: categorySchema, urge: urgeSchema };

export function checkRecord({ kind, raw, row }: UncheckedRecord): CheckedRecord | UnreadableRow {
  const { data: record, error } = SCHEMAS[kind].safeParse(raw);
  if (!error) return { kind, record } as CheckedRecord;
  return { row, cause: 'record', text: error.issues[0]?.path.join('.') || kind };
}

export function copyOf(checked: readonly CheckedRecord[]): Copy {
  return {
    settings: checked.find((one) => one.kind === 'settings')?.record,
    categories: checked.filter((one) => one.kind === 'category').map(({ record }) => record),
    urges: checked.filter((one) => one.kind === 'urge').map(({ record }) => record),
  };
}
