import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findByName } from '../../domain/categories/categories';
import { useApp } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { starterCategories } from './starterCategories';

export function Suggestions(): ReactElement | null {
  const { categories } = useApp();
  const runAction = useRunAction();
  const existing = useRecords((state) => state.categories);
  const offered = starterCategories().filter(({ name }) => !findByName(existing, name));
  if (offered.length === 0) return null;
  return (
    <View className="items-center gap-sm">
      <Text variant="caption" tone="muted" className="text-center">
        {t('categories.suggestions')}
      </Text>
      <View className="max-w-full flex-row flex-wrap justify-center gap-sm">
        {offered.map(({ name, emoji }) => (
          <Pill
            key={name}
            label={name}
            spokenLabel={t('categories.addSuggestion', { name })}
            emoji={emoji}
            onPress={() => void runAction(categories.add({ name, emoji }))}
          />
        ))}
      </View>
    </View>
  );
}
