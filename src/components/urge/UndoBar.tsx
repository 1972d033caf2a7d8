import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useOutcomeWords } from './useOutcomeWords';
import { useRecentDecision } from '../../hooks/data/useRecentDecision';
import { useWaitingUrges } from '../../hooks/data/useWaitingUrges';
import { t } from '../../i18n';
import { drawAttention } from '../../hooks/platform/drawAttention';
import type { RecentDecision } from '../../store/feedback/decisions';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BagIcon, CloseIcon, SparklesIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Burst } from './Burst';
import { ParkedNote } from './ParkedNote';

function NextButton(): ReactElement | null {
  const navigation = useNavigation();
  const [next] = useWaitingUrges().ready;
  if (!next) return null;
  return (
    <Button
      kind="link"
      className="border-t border-raised"
      label={t('outcome.next')}
      onPress={() => navigation.navigate('Urge', { id: next.id })}
    />
  );
}

function Message({ recent }: { recent: RecentDecision }): ReactElement {
  const { headline, reward, detail } = useOutcomeWords(recent);
  const message = useRef<View>(null);
  const isKept = recent.urge.status === 'kept';
  const spoken = [headline, reward].filter(Boolean).join('. ');
  useEffect(() => drawAttention(message.current, spoken), [spoken]);
  return (
    <View
      ref={message}
      tabIndex={-1}
      role="status"
      className="flex-row flex-wrap items-center gap-x-[12px] py-[12px] pl-md">
      <View className="h-[40px] w-[40px] items-center justify-center rounded-pill bg-wash">
        <Icon glyph={isKept ? SparklesIcon : BagIcon} tone="accent" size={22} />
        {isKept && <Burst reach={34} />}
      </View>
      <View className="shrink grow basis-[7rem]">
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
  );
}

function Outcome({ recent }: { recent: RecentDecision }): ReactElement {
  const { decisions } = useApp();
  const runAction = useRunAction();
  return (
    <View
      testID="undo-bar"
      className="mx-md mb-sm max-h-[50%] rounded-card border border-accent bg-card">
      <View className="shrink flex-row">
        <ScrollView contentContainerClassName="grow justify-center">
          <Message recent={recent} />
        </ScrollView>
        <View className="items-end justify-between pr-xs">
          <IconButton glyph={CloseIcon} label={t('common.dismiss')} onPress={decisions.dismiss} />

          <Button
            kind="link"
            label={t('decide.undo')}
            onPress={() => void runAction(decisions.undo(recent.urge))}
          />
        </View>
      </View>
      {recent.offersNext && <NextButton />}
    </View>
  );
}

/** What the last decision did, with the way back and the way on. */
export function UndoBar(): ReactElement {
  const recent = useRecentDecision();
  return recent ? <Outcome key={recent.urge.id} recent={recent} /> : <ParkedNote />;
}
