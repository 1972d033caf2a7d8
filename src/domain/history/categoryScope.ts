/** Stands for the urges with no category, or a deleted one, where a category's id is expected. */
export const NO_CATEGORY = 'none';
