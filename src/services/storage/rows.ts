import type { StoredEntry } from './entries';

const CHECKSUM_LENGTH = 8;
/** Spaces that are summed after the JSON, so that its last bytes fill a word. */
const PADDING = 3;
const SPACE = 0x20;

const { imul } = Math;
const toHex = (half: number): string => half.toString(16).padStart(CHECKSUM_LENGTH / 2, '0');

const encoder = new TextEncoder();
// Used again for every line, as making a buffer takes longer than summing it.
let bytes = new Uint8Array(0);
let words = new Int32Array(0);

/** Leaves the UTF-8 in `bytes` and `words`, and returns how many bytes it took. */
function encode(json: string): number {
  // No character takes over three bytes, so this leaves room for the padding.
  if (json.length >= words.length) {
    words = new Int32Array(json.length + 1);
    bytes = new Uint8Array(words.buffer);
  }
  return encoder.encodeInto(json, bytes).written;
}

/** Takes four bytes a step. CRC libraries take one, and without a JIT triple the load time. */
function checksumOfEncoded(size: number): string {
  const length = size + PADDING;
  bytes.fill(SPACE, size, length);
  let sum = length;
  for (let index = 0, end = length >> 2; index < end; index += 1) {
    sum = imul(sum ^ (sum >>> 15) ^ words[index]!, 0x9e3779b1);
  }
  // In halves, as engines are slow to write out a number of over 31 bits.
  return toHex(sum >>> 16) + toHex(sum & 0xffff);
}

/** Each stored line has its own checksum, so damage is noticed in any field and costs one row. */
export function toRow(json: string): { line: string; jsonBytes: number } {
  const jsonBytes = encode(json);
  return { line: `${checksumOfEncoded(jsonBytes)} ${json}`, jsonBytes };
}

export const toLine = (json: string): string => toRow(json).line;

/** Undefined for a damaged line. */
export function fromLine(line: string): object | undefined {
  const json = line.slice(CHECKSUM_LENGTH + 1);
  const isWhole = json !== '' && line.startsWith(`${checksumOfEncoded(encode(json))} `);
  return isWhole ? (JSON.parse(json) as object) : undefined;
}

/** A header, then each entry's line. */
export function packBucket(lines: readonly string[]): string {
  const header = JSON.stringify({ rows: lines.length, nonce: Math.random().toString(36).slice(2) });
  return [toLine(header), ...lines].join('\n');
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
