import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { drawAttention, releaseAttention } from '../../hooks/platform/drawAttention';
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

/** The bar follows the user from screen to screen, and must not interrupt them on each. */
const firstShownAt = new WeakMap<Outcome, number>();
/** An action may close its screen, and is then still news on the one behind. */
const NEWS_MS = 2_000;

export function OutcomeMessage({ outcome }: { outcome: Outcome }): ReactElement {
  const { clock } = useApp();
  const { headline, reward, detail } = useOutcomeWords(outcome);
  const message = useRef<View>(null);
  const spoken = [headline, detail, reward].filter(Boolean).join('. ');
  // "Park an urge" is still there afterwards, so it keeps the keyboard's place.
  const takesFocus = outcome.kind !== 'parked';
  // After Undo, whose button has gone, the keyboard goes to the urge that came back.
  const backId = outcome.kind === 'reopened' || outcome.kind === 'putBack' ? outcome.id : null;
  useEffect(() => {
    const shownAt = firstShownAt.get(outcome) ?? clock.now();
    firstShownAt.set(outcome, shownAt);
    if (clock.now() - shownAt > NEWS_MS) return;
    const card = backId === null ? null : cardOf(backId, message.current);
    if (takesFocus) drawAttention(card ?? message.current, spoken);
    else AccessibilityInfo.announceForAccessibility(spoken);
  }, [clock, outcome, spoken, takesFocus, backId]);
  useLayoutEffect(() => {
    const view = message.current;
    return () => releaseAttention(view);
  }, []);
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
