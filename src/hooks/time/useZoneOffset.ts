import { useNow } from './useNow';

/** Changes when the device's time zone does, for whatever has been worked out in local time. */
export function useZoneOffset(): number {
  return useNow((now) => new Date(now).getTimezoneOffset());
}
