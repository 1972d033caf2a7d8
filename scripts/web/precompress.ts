import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { glob } from 'tinyglobby';

const TEXT_FILES = '**/*.{css,html,js,svg,webmanifest}';

/** Writes the .br and .gz twins that the server sends to browsers that accept them. */
export async function precompress(webDir: string): Promise<void> {
  const files = await glob(TEXT_FILES, { cwd: webDir, absolute: true });
  await Promise.all(
    files.map(async (file) => {
      const text = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(text));
      const gzipped = await promisify(gzip)(text, { level: constants.Z_BEST_COMPRESSION });
      await writeFile(`${file}.gz`, gzipped);
    })
  );
}
