import { Refusal } from '../refusal';
import type { BackupHead } from './head';

// A checkpoint names a state of an account that a device has seen. A database that was never in that
// state is an old copy, however it was put back.

/** Stamps follow the clock, so after one write an old copy's is ahead again. The list shows the gap. */
const STAMPS_REMEMBERED = 100;
const RADIX = 36;

export function checkpointOf({
  stamp,
  sign_outs,
}: Pick<BackupHead, 'stamp' | 'sign_outs'>): string {
  return `${stamp.toString(RADIX)}.${sign_outs.toString(RADIX)}`;
}

function pastStampsOf({ past_stamps }: BackupHead): string[] {
  return past_stamps === '' ? [] : past_stamps.split(' ');
}

/** The `past_stamps` of the head that follows this one. */
export function pastStampsAfter(head: BackupHead): string {
  return [head.stamp.toString(RADIX), ...pastStampsOf(head)].slice(0, STAMPS_REMEMBERED).join(' ');
}

/** True if the database has lost a write or a sign-out that the checkpoint's holder saw. */
export function hasForgotten(head: BackupHead, checkpoint: string): boolean {
  if (!/^[\da-z]+\.[\da-z]+$/.test(checkpoint)) {
    throw new Refusal(400, 'checkpoint: must be one that this server gave');
  }
  const [stamp = 0, signOuts = 0] = checkpoint.split('.').map((part) => parseInt(part, RADIX));
  if (signOuts > head.sign_outs) return true;
  if (stamp === head.stamp) return false;
  const past = pastStampsOf(head).map((text) => parseInt(text, RADIX));
  const isTooOldToTell = past.length === STAMPS_REMEMBERED && stamp < Math.min(...past);
  return !isTooOldToTell && !past.includes(stamp);
}
