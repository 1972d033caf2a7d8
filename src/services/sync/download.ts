import type * as z from 'zod';

import type { Category, Settings, Urge } from '../../../shared/records';
import { categorySchema, settingsSchema, urgeSchema } from '../../../shared/schemas';
import type { PageEnvelope } from '../../../shared/wire';

/** A page's records, each checked alone so that a bad one blocks no other. */
export interface Download {
  urges: Urge[];
  categories: Category[];
  settings: Settings | undefined;
  removed: string[];
  unreadable: unknown[];
}

export function readDownload(page: PageEnvelope): Download {
  const unreadable: unknown[] = [];

  function readEach<Read>(schema: z.ZodType<Read>, raws: unknown[]): Read[] {
    const records: Read[] = [];
    for (const raw of raws) {
      const result = schema.safeParse(raw);
      if (result.success) records.push(result.data);
      else unreadable.push(raw);
    }
    return records;
  }

  return {
    urges: readEach(urgeSchema, page.urges),
    categories: readEach(categorySchema, page.categories),
    settings: readEach(settingsSchema, page.settings ? [page.settings] : [])[0],
    removed: page.removed,
    unreadable,
  };
}
