import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Loading } from '../components/ui/Loading';
import { TroubleScreen } from '../components/layout/TroubleScreen';
import { useRecords } from '../hooks/data/useAppState';
import { t } from '../i18n';
import type * as lazyScreens from './lazyScreens';

export type LazyScreens = typeof lazyScreens;

type Loaded = { screens: LazyScreens } | { retry(): void } | null;

const LoadedContext = createContext<Loaded>(null);

interface ProviderProps {
  load(): Promise<LazyScreens>;
  children: ReactNode;
}

/** Not `React.lazy`, which shows its fallback for a moment even when the code is already there. */
export function LazyScreensProvider({ load, children }: ProviderProps): ReactElement {
  const [loaded, setLoaded] = useState<Loaded>(null);
  useEffect(() => {
    if (loaded !== null) return;
    load().then(
      (screens) => setLoaded({ screens }),
      () => setLoaded({ retry: () => setLoaded(null) })
    );
  }, [load, loaded]);
  return <LoadedContext value={loaded}>{children}</LoadedContext>;
}

/**
 * Draws the screen that is named after its route, once its code and the whole history are there.
 * Park alone does not wait for the history, so that parking is as quick after years of use.
 */
export function LazyScreen(props: { route: { name: keyof LazyScreens } }): ReactElement {
  const loaded = useContext(LoadedContext);
  const hasRecords = useRecords((state) => state.isLoaded || props.route.name === 'Park');
  if (loaded === null || !hasRecords) return <Loading />;
  if ('retry' in loaded)
    return (
      <TroubleScreen
        title={t('crash.notLoaded')}
        help={t('crash.notLoadedHelp')}
        onRetry={loaded.retry}
      />
    );
  const Loaded = loaded.screens[props.route.name] as ComponentType<object>;
  return <Loaded {...props} />;
}
