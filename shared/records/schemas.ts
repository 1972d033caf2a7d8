// Apart from the index, because these bring zod, which Home opens without.
export * from './category';
export * from './fields';
export * from './settings';
export * from './tombstone';
export * from './urge';
