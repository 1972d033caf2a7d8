import * as z from 'zod';

import { idSchema, timeSchema } from './fields';

/** All that is left of a deleted urge or category. Other fields are dropped, so no content stays. */
export const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: timeSchema,
  deleted: z.literal(true),
});

export type Tombstone = z.output<typeof tombstoneSchema>;
