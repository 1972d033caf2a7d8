import { createContext, useContext } from 'react';

import type { Formats } from '../../domain/formats';
import type { App } from '../../store/createApp';

export interface AppHandle {
  app: App;
  formats: Formats;
}

export const AppContext = createContext<AppHandle | null>(null);

function useAppHandle(): AppHandle {
  const handle = useContext(AppContext);
  if (!handle) throw new Error('A screen was drawn outside the root');
  return handle;
}

export const useApp = (): App => useAppHandle().app;
export const useFormats = (): Formats => useAppHandle().formats;

/**
 * Redraws the caller when the language changes. Any hook of the app's state does too, so only a
 * component that React would skip needs it: a screen's root or a memoised part with no such hook.
 */
export const useLanguage = (): string => useFormats().language;
