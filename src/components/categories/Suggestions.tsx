import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findByName } from '../../domain/categories';
import { useApp } from '../../hooks/useApp';
import { useLibrary } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { Pill } from '../common/Pill';
import { Settles } from '../common/Settles';
import { Text } from '../common/Text';

const SUGGESTED = [
  ['coffee', '☕'],
  ['clothes', '👕'],
  ['takeaway', '🥡'],
  ['gadgets', '🎧'],
  ['beauty', '💄'],
  ['books', '📚'],
] as const;

export function Suggestions(): ReactElement | null {
  const { categories, gestures } = useApp();
  const attempt = useAttempt();
  const existing = useLibrary((state) => state.categories);
  const offered = SUGGESTED.map(([key, emoji]) => ({
    name: t(`categories.suggested.${key}`),
    emoji,
  })).filter(({ name }) => !findByName(existing, name));
  if (offered.length === 0) return null;
  return (
    <View className="items-center gap-sm">
      <Text variant="caption" tone="muted">
        {t('categories.suggestions')}
      </Text>
      <Settles className="max-w-full flex-row flex-wrap justify-center gap-sm">
        {offered.map(({ name, emoji }) => (
          <Pill
            key={name}
            label={name}
            spokenLabel={t('categories.addSuggestion', { name })}
            emoji={emoji}
            onPress={() => void attempt(gestures.once(() => categories.add({ name, emoji })))}
          />
        ))}
      </Settles>
    </View>
  );
}
