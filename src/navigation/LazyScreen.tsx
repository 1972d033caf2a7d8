import {
  createContext,
  createElement,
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
import { useOneStepBehind } from '../hooks/time/useOneStepBehind';
import { t } from '../i18n';
import type { ScreenProps, StackRoutes, TabRoutes } from './routes';

export type LazyRoute = Exclude<keyof StackRoutes, 'Tabs'>;
type LazyTabRoute = Exclude<keyof TabRoutes, 'Home'>;
type StackScreens = { [Name in LazyRoute]: ComponentType<ScreenProps<Name>> };

/** Each screen under the name of its route, taking that route's parameters. */
export type LazyScreens = StackScreens & Record<LazyTabRoute, ComponentType>;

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

/** True once the screens that were waiting for their code have been drawn. */
export const useHaveScreensArrived = (): boolean =>
  useOneStepBehind(useContext(LoadedContext) !== null);

interface GateProps {
  needsHistory: boolean;
  draw(screens: LazyScreens): ReactElement;
}

/** Waits for the screens' code, and for the whole history to be in memory. */
function OnceLoaded({ needsHistory, draw }: GateProps): ReactElement {
  const loaded = useContext(LoadedContext);
  const hasRecords = useRecords((state) => state.isLoaded || !needsHistory);
  if (loaded === null || !hasRecords) return <Loading />;
  if ('screens' in loaded) return draw(loaded.screens);
  return (
    <TroubleScreen
      title={t('crash.notLoaded')}
      help={t('crash.notLoadedHelp')}
      onRetry={loaded.retry}
    />
  );
}

/** Park alone does not wait for the history, so that parking is as quick after years of use. */
export function LazyScreen<Name extends LazyRoute>(props: ScreenProps<Name>): ReactElement {
  const name: Name = props.route.name;
  return (
    <OnceLoaded
      needsHistory={name !== 'Park'}
      draw={(screens: StackScreens) => createElement<ScreenProps<Name>>(screens[name], props)}
    />
  );
}

export function LazyTab({ route }: { route: { name: LazyTabRoute } }): ReactElement {
  return <OnceLoaded needsHistory draw={(screens) => createElement(screens[route.name])} />;
}
