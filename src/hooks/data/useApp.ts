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
