import { useStore } from 'zustand';

import type { Settings, Urge } from '../../../shared/records';
import type { CategoryGroup } from '../../domain/categories/categories';
import { isAllowed, settingsInEffect, type ProFeature } from '../../domain/tiers';
import type { BackupState } from '../../store/backup/types';
import type { RecordsState } from '../../store/records/recordsStore';
import { useApp } from './useApp';

export function useRecords<Selected>(select: (state: RecordsState) => Selected): Selected {
  return useStore(useApp().recordsStore, select);
}

export function useBackup<Selected>(select: (state: BackupState) => Selected): Selected {
  return useStore(useApp().backup.store, select);
}

export function useIsPro(): boolean {
  return useStore(useApp().pro.store, (state) => state.isPro);
}

export function useAllows(feature: ProFeature): boolean {
  return isAllowed(feature, useIsPro());
}

/** The value in effect, which for a free user may not be the stored one. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const isPro = useIsPro();
  return useRecords((state) => settingsInEffect(state.settings, isPro)[name]);
}

export function useUrge(id: string): Urge | undefined {
  return useRecords((state) => state.urges.get(id));
}

/** Undefined for no category, and for one that has been deleted. */
export function useCategory(id: string | null | undefined): CategoryGroup | undefined {
  return useRecords((state) => (id ? state.categoryByMember.get(id) : undefined));
}
