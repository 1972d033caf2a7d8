import { categoryNameSchema, urgeNameSchema } from '../../shared/records/schemas';

// For what is typed only. A name that is already stored must go on loading, whatever it holds.

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const showsSomething = (name: string): boolean => VISIBLE.test(name);

export const typedUrgeName = urgeNameSchema.refine(showsSomething, 'required');
export const typedCategoryName = categoryNameSchema.refine(showsSomething, 'required');
