/**
 * Every stored value is a header line followed by one JSON row per line, so damage to one line
 * costs one row.
 */

export type Migration = (row: unknown) => unknown;

/** `MIGRATIONS[n]` turns a row of version n + 1 into the next version, as it is read. */
const MIGRATIONS: readonly Migration[] = [];

const FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {}

interface Header {
  version: number;
  rows: number;
  /** Differs on every write, so an unchanged value need not be parsed again. */
  stamp: string;
}

export interface Unpacked {
  /** `undefined` stands for a line that is not JSON. */
  rows: unknown[];
  /** False when the header is unreadable or lines are missing. */
  complete: boolean;
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function readHeader(text: string): Partial<Header> {
  return Object(parseLine(text.split('\n', 1)[0] ?? '')) as Partial<Header>;
}

export function stampOf(text: string): string | undefined {
  return readHeader(text).stamp;
}

export function pack(rows: readonly unknown[]): string {
  const stamp = Math.random().toString(36).slice(2);
  const header: Header = { version: FORMAT_VERSION, rows: rows.length, stamp };
  return [header, ...rows].map((line) => JSON.stringify(line)).join('\n');
}

export function unpack(text: string, migrations = MIGRATIONS): Unpacked {
  const current = migrations.length + 1;
  const { version = current, rows: expected } = readHeader(text);
  if (version > current) throw new NewerFormatError(`Stored format ${version} is too new`);
  const rows = migrations
    .slice(version - 1)
    .reduce(
      (older, migrate) => older.map((row) => (row === undefined ? row : migrate(row))),
      text.split('\n').slice(1).map(parseLine)
    );
  return { rows, complete: rows.length === expected };
}
