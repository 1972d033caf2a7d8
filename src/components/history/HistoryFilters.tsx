import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Decision } from '../../domain/urges/urges';
import { useLanguage } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Icon } from '../ui/Icon';
import { SearchIcon } from '../ui/icons';
import { Input } from '../ui/Input';
import { Pill } from '../ui/Pill';

const FILTERS = [null, 'kept', 'bought'] as const;

interface Props {
  search: string;
  only: Decision | null;
  onSearch(text: string): void;
  onFilter(only: Decision | null): void;
  /** Whatever else narrows the list. */
  children: ReactNode;
}

const DecisionFilter = memo(function DecisionFilter({
  only,
  onFilter,
}: Pick<Props, 'only' | 'onFilter'>): ReactElement {
  useLanguage();
  return (
    <ChoiceGroup label={t('history.filter')}>
      {FILTERS.map((filter) => (
        <Pill
          key={filter}
          label={t(`history.${filter ?? 'all'}`)}
          selected={filter === only}
          onPress={() => onFilter(filter)}
        />
      ))}
    </ChoiceGroup>
  );
});

export function HistoryFilters({
  search,
  only,
  onSearch,
  onFilter,
  children,
}: Props): ReactElement {
  return (
    <View className="gap-sm pt-sm">
      <Input
        aria-label={t('history.search')}
        placeholder={t('history.searchPlaceholder')}
        prefix={<Icon glyph={SearchIcon} />}
        enterKeyHint="search"
        autoCorrect={false}
        value={search}
        onChangeText={onSearch}
      />
      <DecisionFilter only={only} onFilter={onFilter} />
      {children}
    </View>
  );
}
