import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { unseenMilestones } from '../../domain/categories/milestones';
import { useApp } from '../../hooks/data/useApp';
import { useStandings } from '../../hooks/data/useStandings';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { CloseIcon, SparklesIcon } from '../ui/icons';
import { Text } from '../ui/Text';

/** The moment of the latest milestone that this device has shown. */
const DOCUMENT = 'milestones-seen';

const momentIn = (stored: unknown): number => (typeof stored === 'number' ? stored : 0);

/** A row is drawn before it scrolls into view, and a milestone must not count as seen by then. */
export const StreaksInView = createContext(false);

/** Marks new milestones once, in one note. It stays until it is dismissed or the user leaves Home. */
export function MilestoneNote(): ReactElement | null {
  const { records } = useApp();
  const standings = useStandings();
  const isInFront = useIsFocused();
  const isInView = useContext(StreaksInView);
  const stored = momentIn(records.readDocument(DOCUMENT));
  const [seenUntil, setSeenUntil] = useState(stored);
  if (!isInFront && seenUntil < stored) setSeenUntil(stored);

  const latestAt = useNow((now) =>
    Math.max(0, ...unseenMilestones(standings, seenUntil, now).map(({ at }) => at))
  );
  const dueAt = isInFront && latestAt > 0 ? latestAt : null;
  useEffect(() => {
    if (dueAt === null || !isInView) return;
    // If this cannot be saved, the worst is that the milestone is marked twice.
    records
      .updateDocument(DOCUMENT, (seen) => Math.max(momentIn(seen), dueAt))
      .catch(() => undefined);
  }, [records, dueAt, isInView]);

  if (dueAt === null) return null;
  const [longest, ...others] = unseenMilestones(standings, seenUntil, dueAt);
  if (!longest) return null;
  const list = others
    .map(({ category, days }) => `${category} (${t('time.days', { count: days })})`)
    .join(', ');
  return (
    <View
      testID="milestone"
      className="mb-sm flex-row items-center gap-[12px] rounded-card bg-wash pl-md">
      <Icon glyph={SparklesIcon} tone="accent" />
      <View className="flex-1 py-sm">
        <Text variant="label">
          {t('home.milestone', { category: longest.category, count: longest.days })}
        </Text>
        {others.length > 0 && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {t('home.otherMilestones', { list })}
          </Text>
        )}
      </View>
      <IconButton
        glyph={CloseIcon}
        label={t('common.dismiss')}
        onPress={() => setSeenUntil(dueAt)}
      />
    </View>
  );
}
