import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryCard } from '../components/categories/CategoryCard';
import { Suggestions } from '../components/categories/Suggestions';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PlusIcon, TagsIcon } from '../components/ui/icons';
import { List } from '../components/list/List';
import { Screen } from '../components/layout/Screen';
import { TabTitle } from '../components/layout/TabTitle';
import { Text } from '../components/ui/Text';
import { UndoBar } from '../components/undoBar/UndoBar';
import type { CategoryGroup } from '../domain/categories/categories';
import { FREE_CATEGORY_LIMIT } from '../domain/tiers';
import { useAddCategory } from '../hooks/data/useAddCategory';
import { useIsPro, useRecords } from '../hooks/data/useAppState';
import { t } from '../i18n';

type Row = { type: 'category'; id: string; category: CategoryGroup };

const renderRow = ({ item }: { item: Row }): ReactElement => (
  <CategoryCard category={item.category} />
);

function Header(): ReactElement {
  const addCategory = useAddCategory();
  return (
    <TabTitle
      title={t('tabs.Categories')}
      action={
        <Button
          kind="link"
          glyph={PlusIcon}
          label={t('categories.addShort')}
          aria-label={t('categories.add')}
          onPress={addCategory}
        />
      }
    />
  );
}

function Footer(): ReactElement {
  const used = useRecords((state) => state.categories.length);
  const isPro = useIsPro();
  return (
    <View className="gap-lg pt-sm">
      {used === 0 && <EmptyState glyph={TagsIcon} title={t('categories.empty')} />}
      {used < FREE_CATEGORY_LIMIT && <Suggestions />}
      {used > 0 && !isPro && (
        <Text variant="small" tone="muted" className="text-center">
          {used > FREE_CATEGORY_LIMIT
            ? t('categories.overFreeLimit')
            : t('categories.freePlaces', { used, limit: FREE_CATEGORY_LIMIT })}
        </Text>
      )}
    </View>
  );
}

export function CategoriesScreen(): ReactElement {
  const categories = useRecords((state) => state.categories);
  const rows = useMemo(
    () => categories.map((category): Row => ({ type: 'category', id: category.id, category })),
    [categories]
  );
  return (
    <Screen footer={<UndoBar />}>
      <List
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={Header}
        ListFooterComponent={Footer}
      />
    </Screen>
  );
}
