import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useRecords } from '../../hooks/data/useAppState';
import { useScreenProblem } from '../../hooks/data/useScreenProblem';
import { useKeyboardHeight } from '../../hooks/platform/keyboard';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';
import { SafeArea } from '../ui/SafeArea';

/** A header, one field and a footer. */
const ROOM_FOR_A_FORM = 240;

/** On a phone held sideways, the keyboard would leave no room for the field being typed in. */
function HiddenWhenCramped({ children }: { children: ReactNode }): ReactElement {
  const keyboardHeight = useKeyboardHeight();
  const room = useWindowDimensions().height - keyboardHeight;
  const isCramped = keyboardHeight > 0 && room < ROOM_FOR_A_FORM;
  return <View style={{ display: isCramped ? 'none' : 'flex' }}>{children}</View>;
}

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
    <SafeArea isAboveTabBar={!header}>
      <View role="main" className="w-full max-w-column flex-1 self-center">
        {header && <HiddenWhenCramped>{header}</HiddenWhenCramped>}
        <View className="shrink grow basis-[80px]">{children}</View>
        {(problem.text !== null || isUnsaved) && (
          <ScrollView
            tabIndex={0}
            // It gives way first, so that large text still leaves a field or a row in view.
            className="max-h-[40%] min-h-touch shrink-[1000] grow-0 border-t border-raised"
            contentContainerClassName="gap-sm px-md py-sm">
            {isUnsaved && <Banner isError text={t('storage.unsaved')} />}
            {problem.text !== null && (
              <Banner text={problem.text} onDismiss={() => problem.show(null)} />
            )}
          </ScrollView>
        )}
        {footer}
      </View>
    </SafeArea>
  );
}
