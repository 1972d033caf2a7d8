import { useCallback, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '../components/ui/EmptyState';
import { HeaderBar } from '../components/layout/HeaderBar';
import { HistoryIcon, SearchIcon } from '../components/ui/icons';
import { List } from '../components/list/List';
import { Loading } from '../components/ui/Loading';
import { Screen } from '../components/layout/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { DecidedCard } from '../components/urge/DecidedCard';
import { UndoBar } from '../components/undoBar/UndoBar';
import type { Decision } from '../domain/urges/urges';
import { useFormats } from '../hooks/data/useApp';
import { useRecords } from '../hooks/data/useAppState';
import { useHistoryRows, type HistoryRow } from '../components/history/useHistoryRows';
import { useOneStepBehind } from '../hooks/time/useOneStepBehind';
import { t } from '../i18n';

function NoRows(): ReactElement {
  const isLoaded = useRecords((state) => state.isLoaded);
  const hasDecisions = useRecords((state) => state.urgeIndex.decided.length > 0);
  if (!isLoaded) return <Loading />;
  return hasDecisions ? (
    <EmptyState
      glyph={SearchIcon}
      title={t('history.noMatches')}
      help={t('history.noMatchesHelp')}
    />
  ) : (
    <EmptyState glyph={HistoryIcon} title={t('history.empty')} help={t('history.emptyHelp')} />
  );
}

export function HistoryScreen(): ReactElement {
  const formats = useFormats();
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<Decision | null>(null);
  const { rows, showMore } = useHistoryRows(useOneStepBehind(search), only);

  const renderRow = useCallback(
    ({ item }: { item: HistoryRow }) =>
      item.type === 'month' ? (
        <SectionTitle title={formats.time(item.month, 'month')} />
      ) : (
        <DecidedCard urge={item.urge} dateStyle="day" />
      ),
    [formats]
  );

  return (
    <Screen header={<HeaderBar title={t('history.title')} />} footer={<UndoBar />}>
      <List
        data={rows}
        renderItem={renderRow}
        onEndReached={showMore}
        onEndReachedThreshold={2}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListHeaderComponent={
          <HistoryFilters search={search} only={only} onSearch={setSearch} onFilter={setOnly} />
        }
        ListEmptyComponent={NoRows}
      />
    </Screen>
  );
}
