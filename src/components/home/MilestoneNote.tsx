import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CategoryGroup } from '../../domain/categories/categories';
import { latestMilestone } from '../../domain/categories/milestones';
import { useApp } from '../../hooks/data/useApp';
import { useStreak } from '../../hooks/data/useStreak';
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

/** Marks a milestone once: it stays until it is dismissed or the user leaves Home. */
export function MilestoneNote({ category }: { category: CategoryGroup }): ReactElement | null {
  const { records } = useApp();
  const streak = useStreak(category);
  const isInFront = useIsFocused();
  const isInView = useContext(StreaksInView);
  const stored = momentIn(records.readDocument(DOCUMENT));
  const [seenUntil, setSeenUntil] = useState(stored);
  if (!isInFront && seenUntil < stored) setSeenUntil(stored);

  const milestone = streak && latestMilestone(category, streak);
  const dueAt = isInFront && milestone && milestone.at > seenUntil ? milestone.at : null;
  useEffect(() => {
    if (dueAt === null || !isInView) return;
    // If this cannot be saved, the worst is that the milestone is marked twice.
    records
      .updateDocument(DOCUMENT, (seen) => Math.max(momentIn(seen), dueAt))
      .catch(() => undefined);
  }, [records, dueAt, isInView]);

  if (!milestone || dueAt === null) return null;
  return (
    <View
      testID="milestone"
      className="mb-sm flex-row items-center gap-[12px] rounded-card bg-wash pl-md">
      <Icon glyph={SparklesIcon} tone="accent" />
      <Text variant="label" className="flex-1 py-sm">
        {t('home.milestone', { category: category.name, count: milestone.days })}
      </Text>
      <IconButton
        glyph={CloseIcon}
        label={t('common.dismiss')}
        onPress={() => setSeenUntil(dueAt)}
      />
    </View>
  );
}
