import type { StoredEntry } from './entries';

const CHECKSUM_LENGTH = 8;

const encoder = new TextEncoder();
// Used again for every line, as making a buffer takes longer than summing it.
let bytes = new Uint8Array(0);
let words = new Int32Array(0);

/** Leaves the text's UTF-8 in `bytes` and `words`, and returns how many bytes it took. */
function encode(text: string): number {
  if (text.length > words.length) {
    words = new Int32Array(text.length);
    bytes = new Uint8Array(words.buffer);
  }
  return encoder.encodeInto(text, bytes).written;
}

/** Takes four bytes a step. CRC libraries take one, and without a JIT triple the load time. */
function checksumOf(json: string): string {
  const length = encode(`${json}   `);
  let sum = length;
  for (let index = 0; index < length >> 2; index += 1) {
    sum = Math.imul(sum ^ (sum >>> 15) ^ words[index]!, 0x9e3779b1);
  }
  return (sum >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** Each stored line has its own checksum, so damage is noticed in any field and costs one row. */
export const toLine = (json: string): string => `${checksumOf(json)} ${json}`;

/** Undefined for a damaged line. */
export function fromLine(line: string): object | undefined {
  const json = line.slice(CHECKSUM_LENGTH + 1);
  return json && line.startsWith(`${checksumOf(json)} `) ? (JSON.parse(json) as object) : undefined;
}

/** A header, then one line for each entry's JSON. */
export function packBucket(rows: readonly string[]): string {
  const header = JSON.stringify({ rows: rows.length, nonce: Math.random().toString(36).slice(2) });
  return [header, ...rows].map(toLine).join('\n');
}

/** Differs after every write, so an unchanged bucket need not be parsed again. */
export const stampOf = (text: string): string => text.slice(0, CHECKSUM_LENGTH);

export interface Unpacked {
  entries: StoredEntry[];
  /** Set if anything is wrong, to the lines that could not be read. Missing lines leave none. */
  damagedLines?: string[];
}

export function unpackBucket(text: string): Unpacked {
  const entries: StoredEntry[] = [];
  const damagedLines: string[] = [];
  let expected: unknown;
  for (const line of text.split('\n')) {
    const row = fromLine(line);
    if (!row) damagedLines.push(line);
    else if ('rows' in row) expected = row.rows;
    else entries.push(row as StoredEntry);
  }
  const isWhole = damagedLines.length === 0 && entries.length === expected;
  return isWhole ? { entries } : { entries, damagedLines };
}
