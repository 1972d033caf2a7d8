import { useStore } from 'zustand';

import type { Settings, Urge } from '../../../shared/records';
import type { CategoryGroup } from '../../domain/categories/categories';
import { isAllowed, settingsInEffect, type Wish } from '../../domain/tiers';
import type { BackupState } from '../../store/backup/types';
import type { LibraryState } from '../../store/records/recordsStore';
import { useApp } from './useApp';

export function useLibrary<Selected>(select: (state: LibraryState) => Selected): Selected {
  return useStore(useApp().library, select);
}

export function useBackup<Selected>(select: (state: BackupState) => Selected): Selected {
  return useStore(useApp().backup.store, select);
}

export function useIsPro(): boolean {
  return useStore(useApp().pro.store, (state) => state.isPro);
}

export function useAllows(wish: Wish): boolean {
  return isAllowed(wish, useIsPro());
}

/** The value in effect, which for a free user may not be the stored one. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const isPro = useIsPro();
  return useLibrary((state) => settingsInEffect(state.settings, isPro)[name]);
}

export function useUrge(id: string): Urge | undefined {
  return useLibrary((state) => state.urges.get(id));
}

/** Undefined for no category, and for one that has been deleted. */
export function useCategory(id: string | null | undefined): CategoryGroup | undefined {
  return useLibrary((state) => (id ? state.categoryByMember.get(id) : undefined));
}
