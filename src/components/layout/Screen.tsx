import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { useRecords } from '../../hooks/data/useAppState';
import { useScreenProblem } from '../../hooks/data/useScreenProblem';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];
const ABOVE_TAB_BAR: Edge[] = ['top', 'right', 'left'];
const FILL = { flex: 1 };

interface Props {
  /** A pinned bar. Tab screens have none: their title scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** One centred column inside the safe area, with anything that went wrong shown at its foot. */
export function Screen({ header, footer, children }: Props): ReactElement {
  const problem = useScreenProblem();
  const isUnsaved = useRecords((state) => state.status.unsaved);
  return (
    <SafeAreaView edges={header ? ALL_EDGES : ABOVE_TAB_BAR} style={FILL}>
      <View role="main" className="w-full max-w-column flex-1 self-center">
        {header}
        <View className="flex-1">{children}</View>
        {(problem.text !== null || isUnsaved) && (
          <ScrollView
            tabIndex={0}
            className="max-h-[40%] grow-0"
            contentContainerClassName="gap-sm px-md py-sm">
            {isUnsaved && <Banner isError text={t('storage.unsaved')} />}
            {problem.text !== null && (
              <Banner text={problem.text} onDismiss={() => problem.show(null)} />
            )}
          </ScrollView>
        )}
        {footer}
      </View>
    </SafeAreaView>
  );
}
