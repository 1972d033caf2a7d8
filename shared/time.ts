import type { IsoTime } from './records';

export const HOURS_IN_DAY = 24;

export function toIso(time: number | Date): IsoTime {
  return new Date(time).toISOString();
}

export function toMillis(time: IsoTime): number {
  return Date.parse(time);
}
