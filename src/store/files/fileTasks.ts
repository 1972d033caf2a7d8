// What files need of zod, Papa Parse and the price reader, which Home opens without.
export { createImporter } from './importer';
export { makeCopy, makeCsv } from './saveFiles';
