import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { drawAttention } from '../../hooks/platform/drawAttention';
import type { Outcome } from '../../store/feedback/outcome';
import { Icon, type Glyph } from '../ui/Icon';
import { BagIcon, CheckIcon, SnowflakeIcon, SparklesIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Burst } from './Burst';
import { cardOf } from './cardOf';
import { useOutcomeWords } from './useOutcomeWords';

const GLYPHS: Partial<Record<Outcome['kind'], Glyph>> = {
  kept: SparklesIcon,
  bought: BagIcon,
  parked: SnowflakeIcon,
  waitsAgain: SnowflakeIcon,
};

export function OutcomeMessage({ outcome }: { outcome: Outcome }): ReactElement {
  const { headline, reward, detail } = useOutcomeWords(outcome);
  const message = useRef<View>(null);
  const spoken = [headline, detail, reward].filter(Boolean).join('. ');
  // "Park an urge" is still there afterwards, so it keeps the keyboard's place.
  const takesFocus = outcome.kind !== 'parked';
  // After Undo, whose button has gone, the keyboard goes to the urge that came back.
  const backId = outcome.kind === 'reopened' || outcome.kind === 'putBack' ? outcome.id : null;
  useEffect(() => {
    const card = backId === null ? null : cardOf(backId, message.current);
    if (takesFocus) drawAttention(card ?? message.current, spoken);
    else AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, takesFocus, backId]);
  return (
    <View
      ref={message}
      tabIndex={-1}
      role={takesFocus ? 'status' : 'alert'}
      className="flex-row items-center gap-[12px] py-[12px] pl-lg pr-xs web:outline-none">
      <View>
        <Icon glyph={GLYPHS[outcome.kind] ?? CheckIcon} tone="accent" size={22} />
        {outcome.kind === 'kept' && <Burst reach={30} />}
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-sm">
          <Text variant="strong" tabular numberOfLines={2}>
            {headline}
          </Text>
          {reward && (
            <Text variant="label" tone="accent">
              {reward}
            </Text>
          )}
        </View>
        {detail && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
