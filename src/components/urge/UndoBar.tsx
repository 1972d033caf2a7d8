import { useIsFocused, useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useSettling } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { useNow } from '../../hooks/useNow';
import { useOutcomeWords } from '../../hooks/useOutcomeWords';
import { useWaitingUrges } from '../../hooks/useWaitingUrges';
import { t } from '../../i18n';
import { drawAttention } from '../../services/attention';
import type { RecentDecision } from '../../store/decisions';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { BagIcon, CloseIcon, SparklesIcon } from '../common/icons';
import { Text } from '../common/Text';
import { Burst } from './Burst';

/** Long enough to read at any pace. After that, Undo is on the urge itself. */
const SHOWN_MS = 2 * millisecondsInMinute;

function Outcome({ recent }: { recent: RecentDecision }): ReactElement {
  const { decisions } = useApp();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const isSettling = useSettling();
  const [next] = useWaitingUrges().ready;
  const { headline, reward, detail } = useOutcomeWords(recent);
  const message = useRef<View>(null);
  const isKept = recent.urge.status === 'kept';

  const spoken = [headline, reward].filter(Boolean).join('. ');
  useEffect(() => drawAttention(message.current, spoken), [spoken]);

  return (
    <View
      testID="undo-bar"
      className="mx-md mb-sm max-h-[50%] rounded-card border border-accent bg-card">
      <ScrollView className="grow-0" contentContainerClassName="flex-row items-start">
        <View
          ref={message}
          tabIndex={-1}
          role="status"
          className="flex-1 flex-row items-start gap-[12px] pl-md pt-md">
          <View className="h-touch w-touch items-center justify-center rounded-pill bg-wash">
            <Icon glyph={isKept ? SparklesIcon : BagIcon} tone="accent" size={24} />
            {isKept && <Burst reach={38} />}
          </View>
          <View className="flex-1">
            <Text variant="heading" tabular>
              {headline}
            </Text>
            {reward && (
              <Text variant="label" tone="accent">
                {reward}
              </Text>
            )}
            <Text variant="caption" tone="muted" numberOfLines={3}>
              {detail}
            </Text>
          </View>
        </View>
        <IconButton glyph={CloseIcon} label={t('common.dismiss')} onPress={decisions.dismiss} />
      </ScrollView>
      <View className="flex-row flex-wrap justify-end gap-x-md px-sm">
        <Button
          kind="link"
          label={t('decide.undo')}
          disabled={isSettling}
          onPress={() => void attempt(decisions.undo(recent.urge))}
        />
        {next && (
          <Button
            kind="link"
            label={t('outcome.next')}
            disabled={isSettling}
            onPress={() => navigation.navigate('Urge', { id: next.id })}
          />
        )}
      </View>
    </View>
  );
}

/** What the last decision did, with the way back and the way on. */
export function UndoBar(): ReactElement | null {
  const recent = useStore(useApp().decisions.store, (state) => state.recent);
  const isFresh = useNow((now) => recent !== null && now - recent.madeAt < SHOWN_MS);
  const isInFront = useIsFocused();
  // It comes a frame after the tap has been answered, and goes at once.
  const hasArrived = useDeferredValue(recent) === recent;
  return recent && hasArrived && isFresh && isInFront ? (
    <Outcome key={recent.urge.id} recent={recent} />
  ) : null;
}
