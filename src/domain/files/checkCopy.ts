import type { Edits } from '../../../shared/api/edits';
import { editsSchema } from '../../../shared/api/wire';
import type { Category, Urge } from '../../../shared/records';
import type { RecordKind } from '../../../shared/records/fieldGroups';
import { categorySchema, settingsSchema, urgeSchema } from '../../../shared/records/schemas';
import { firstRowsIn, type Copy, type UncheckedCopy } from './copyFormat';
import type { UnreadableRow } from './fileProblem';
import { quickParser, type Parser } from './quickParser';

const urgeParser = quickParser(urgeSchema);
const editsParser = quickParser(editsSchema);

export interface CopyCheck {
  /** What has passed so far. */
  copy: Copy;
  unreadable: UnreadableRow[];
  /** Takes the urges in their order, any number at a time. */
  checkUrges(raws: readonly unknown[]): void;
}

/** Checks the settings and the categories, and leaves the urges to the caller's pace. */
export function beginCheck(unchecked: UncheckedCopy): CopyCheck {
  const uncheckedEdits: Record<string, unknown> = Object(unchecked.edits);
  const nextRows = firstRowsIn(unchecked);
  const unreadable: UnreadableRow[] = [];
  const edits = new Map<string, Edits>();
  const categories: Category[] = [];
  const urges: Urge[] = [];

  function check<Kept>(kind: RecordKind, parser: Parser<Kept>, raw: unknown): Kept | undefined {
    const row = nextRows[kind]++;
    const { data, error } = parser.safeParse(raw);
    if (error)
      unreadable.push({ row, cause: 'record', text: error.issues[0]?.path.join('.') || kind });
    return data;
  }

  function keep<Kept extends Urge | Category>(kept: Kept[], raw: unknown, record?: Kept): void {
    if (!record) return;
    kept.push(record);
    const rawEdits = uncheckedEdits[(raw as Kept).id];
    // A record is whole without its edits, so unreadable ones are only left out.
    const made = rawEdits ? editsParser.safeParse(rawEdits).data : undefined;
    if (made) edits.set(record.id, made);
  }

  const settings = unchecked.settings
    ? check('settings', settingsSchema, unchecked.settings)
    : undefined;
  for (const raw of unchecked.categories)
    keep(categories, raw, check('category', categorySchema, raw));
  return {
    copy: { settings, categories, urges, edits },
    unreadable,
    checkUrges: (raws) => raws.forEach((raw) => keep(urges, raw, check('urge', urgeParser, raw))),
  };
}
