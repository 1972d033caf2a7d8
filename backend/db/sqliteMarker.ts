import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Marker } from './engine';
import { flushToDisk } from './files';
import { readState, writeState } from './state';

/**
 * An empty file beside the database, which holds the file's name and creation time. An old copy
 * names a file that has been replaced since, and a copied folder has a file that is too young.
 */
export function createSqliteMarker(databaseFile: string): Marker {
  const folder = path.dirname(databaseFile);
  const prefix = `${path.parse(databaseFile).name}.marker-`;
  const markerNames = (): string[] => readdirSync(folder).filter((name) => name.startsWith(prefix));
  const describe = (name: string): string =>
    `${name} ${statSync(path.join(folder, name), { bigint: true }).birthtimeNs}`;

  return {
    async isCurrent(on) {
      const saved = await readState(on, 'marker');
      const present = markerNames().map(describe);
      return saved === null ? present.length === 0 : present.includes(saved);
    },

    // Whenever the process stops, the file that the database names is there.
    async renew(on) {
      const earlier = markerNames();
      const name = `${prefix}${randomUUID()}`;
      writeFileSync(path.join(folder, name), '');
      flushToDisk(path.join(folder, name));
      await writeState(on, 'marker', describe(name));
      return () => earlier.forEach((old) => rmSync(path.join(folder, old), { force: true }));
    },
  };
}
