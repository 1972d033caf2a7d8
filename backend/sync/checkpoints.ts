import { Refusal } from '../refusal';
import type { BackupHead } from './head';

// A checkpoint names a state of an account that a device has seen. A database that was never in that
// state is an old copy, however it was put back.

/** Stamps follow the clock, so after one write an old copy's is ahead again. The list shows the gap. */
export const STAMPS_REMEMBERED = 100;
const RADIX = 36;

export function checkpointOf({ stamp, sign_outs, restored_at }: BackupHead): string {
  const parts = restored_at ? [stamp, sign_outs, restored_at] : [stamp, sign_outs];
  return parts.map((part) => part.toString(RADIX)).join('.');
}

function pastStampsOf({ past_stamps }: BackupHead): string[] {
  return past_stamps === '' ? [] : past_stamps.split(' ');
}

/** The `past_stamps` of the head that follows this one. */
export function pastStampsAfter(head: BackupHead): string {
  return [head.stamp.toString(RADIX), ...pastStampsOf(head)].slice(0, STAMPS_REMEMBERED).join(' ');
}

/** Whether the database has every write and sign-out that the checkpoint's holder saw. */
export function fateOf(
  checkpoint: string,
  head: BackupHead,
  stampsRemembered: number
): 'kept' | 'forgotten' | 'unknown' {
  if (!/^[\da-z]+(\.[\da-z]+){1,2}$/.test(checkpoint)) {
    throw new Refusal(400, 'checkpoint: must be one that this server gave');
  }
  const parts = checkpoint.split('.').map((part) => parseInt(part, RADIX));
  const [stamp = 0, signOuts = 0, restoredAt = 0] = parts;
  // A restore that has been noticed must not end the sign-ins a second time.
  if (restoredAt < (head.restored_at ?? 0)) return 'unknown';
  if (restoredAt > (head.restored_at ?? 0) || signOuts > head.sign_outs) return 'forgotten';
  if (stamp === head.stamp) return 'kept';
  const past = pastStampsOf(head)
    .slice(0, stampsRemembered)
    .map((text) => parseInt(text, RADIX));
  if (past.includes(stamp)) return 'kept';
  return past.length === stampsRemembered && stamp < Math.min(...past) ? 'unknown' : 'forgotten';
}
