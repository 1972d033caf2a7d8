import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useKeyboardFocus } from '../../hooks/platform/useKeyboardFocus';
import { ScreenProblemContext } from '../../hooks/data/useScreenProblem';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { OwnInsets } from '../ui/SafeArea';
import { TroubleScreen } from './TroubleScreen';

function ScreenCrash({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <TroubleScreen title={t('crash.title')} help={t('crash.help')} onRetry={resetErrorBoundary}>
      <Button
        kind="link"
        label={t('crash.home')}
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
      />
    </TroubleScreen>
  );
}

interface Props {
  /** False for a tab, which leaves focus on the tab bar. */
  isStacked: boolean;
  children: ReactNode;
}

/** Wraps every screen: it contains a crash, and holds the screen's latest problem. */
export function ScreenFrame({ isStacked, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  const isInFront = useIsFocused();
  const [text, show] = useState<string | null>(null);
  const problem = useMemo(() => ({ text, show }), [text]);
  useKeyboardFocus(frame, isStacked && isInFront);
  if (!isInFront && text !== null) show(null);

  // A covered screen keeps its layout, so that its list holds its place. Under `content-visibility`
  // that list would be slow to measure its rows.
  return (
    <View
      ref={frame}
      tabIndex={-1}
      className={`flex-1 bg-page ${isInFront ? '' : 'web:invisible'}`}>
      <ScreenProblemContext value={problem}>
        <ErrorBoundary FallbackComponent={ScreenCrash}>
          {isStacked ? <OwnInsets>{children}</OwnInsets> : children}
        </ErrorBoundary>
      </ScreenProblemContext>
    </View>
  );
}
