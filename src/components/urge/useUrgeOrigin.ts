import { shopOf } from '../../../shared/links';
import type { Urge } from '../../../shared/records';
import { useCategoryLabel } from './useCategoryLabel';

/** The line under an urge's name: its category and its shop, or nothing. */
export function useUrgeOrigin(urge: Urge): string | undefined {
  const parts = [useCategoryLabel(urge), urge.link && shopOf(urge.link)];
  return parts.filter(Boolean).join(' · ') || undefined;
}
