import type * as z from 'zod';

import type { Category, Settings, Urge } from '../../../../shared/records';
import { categorySchema, settingsSchema, urgeSchema } from '../../../../shared/records/schemas';
import type { PageEnvelope } from '../../../../shared/api/wire';
import type { Records } from '../../storage/records';

/** A page's records, each checked alone so that a bad one blocks no other. */
export interface Download {
  urges: Urge[];
  categories: Category[];
  settings: Settings | undefined;
  removed: string[];
  unreadable: unknown[];
}

/** The pull after a push brings back what was sent, and checking it again would change nothing. */
function isEcho(raw: unknown, records: Records): boolean {
  const fields: Record<string, unknown> = Object(raw);
  const held = records.get(String(fields.id));
  if (!held || held.queued) return false;
  return Object.entries(held.record).every(([name, value]) => fields[name] === value);
}

export function readDownload(page: PageEnvelope, records: Records): Download {
  const unreadable: unknown[] = [];

  function readEach<Read>(schema: z.ZodType<Read>, raws: unknown[]): Read[] {
    const readable: Read[] = [];
    for (const raw of raws) {
      if (isEcho(raw, records)) continue;
      const result = schema.safeParse(raw);
      if (result.success) readable.push(result.data);
      else unreadable.push(raw);
    }
    return readable;
  }

  return {
    urges: readEach(urgeSchema, page.urges),
    categories: readEach(categorySchema, page.categories),
    settings: readEach(settingsSchema, page.settings ? [page.settings] : [])[0],
    removed: page.removed,
    unreadable,
  };
}
