import * as z from 'zod';

import type { Edits } from '../../../shared/api/edits';
import { editsSchema } from '../../../shared/api/wire';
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
const contentsSchema = z.object({
  settings: z.unknown().optional(),
  categories: z.array(z.unknown()),
  urges: z.array(z.unknown()),
  edits: z.unknown().optional(),
});

export interface UncheckedRecord {
  kind: 'settings' | 'category' | 'urge';
  raw: unknown;
  edits: unknown;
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
  const edits: Record<string, unknown> = Object(contents.edits);
  ensureWithinRecordLimit(categories.length + urges.length);

  const from = (
    kind: UncheckedRecord['kind'],
    raws: unknown[],
    firstRow: number
  ): UncheckedRecord[] =>
    raws.map((raw, index) => ({ kind, raw, edits: edits[Object(raw).id], row: firstRow + index }));
  // The lines that `copyFrame` puts them on.
  return [
    ...from('settings', settings ? [settings] : [], 1),
    ...from('category', categories, 3),
    ...from('urge', urges, categories.length + 5),
  ];
}

export type CheckedRecord =
  | { kind: 'settings'; record: Settings }
  | { kind: 'category'; record: Category; edits?: Edits }
  | { kind: 'urge'; record: Urge; edits?: Edits };

const SCHEMAS = { settings: settingsSchema, category: categorySchema, urge: urgeSchema };

export function checkRecord({
  kind,
  raw,
  edits,
  row,
}: UncheckedRecord): CheckedRecord | UnreadableRow {
  const { data: record, error } = SCHEMAS[kind].safeParse(raw);
  if (error) return { row, cause: 'record', text: error.issues[0]?.path.join('.') || kind };
  // A record is whole without its edits, so unreadable ones are only left out.
  return { kind, record, edits: edits && editsSchema.safeParse(edits).data } as CheckedRecord;
}

export function copyOf(checked: readonly CheckedRecord[]): Copy {
  const edits = new Map<string, Edits>();
  for (const one of checked)
    if (one.kind !== 'settings' && one.edits) edits.set(one.record.id, one.edits);
  return {
    edits,
    settings: checked.find((one) => one.kind === 'settings')?.record,
    categories: checked.filter((one) => one.kind === 'category').map(({ record }) => record),
    urges: checked.filter((one) => one.kind === 'urge').map(({ record }) => record),
  };
}
