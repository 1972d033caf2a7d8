import { useCallback, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { HeaderBar } from '../components/common/HeaderBar';
import { HistoryIcon, SearchIcon } from '../components/common/icons';
import { List } from '../components/common/List';
import { Loading } from '../components/common/Loading';
import { Screen } from '../components/common/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { DecidedCard } from '../components/urge/DecidedCard';
import { DeleteUrgeDialog } from '../components/urge/DeleteUrgeDialog';
import { UndoBar } from '../components/urge/UndoBar';
import type { DecidedUrge, Decision } from '../domain/urges';
import { useFormats } from '../hooks/useApp';
import { useLibrary } from '../hooks/useAppState';
import { useHistoryRows, type HistoryRow } from '../hooks/useHistoryRows';
import { useOneStepBehind } from '../hooks/useOneStepBehind';
import { t } from '../i18n';

function NoRows(): ReactElement {
  const isWhole = useLibrary((state) => state.isWhole);
  const hasDecisions = useLibrary((state) => state.ledger.decided.length > 0);
  if (!isWhole) return <Loading />;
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
  const [toDelete, setToDelete] = useState<DecidedUrge | null>(null);
  const { rows, showMore } = useHistoryRows(useOneStepBehind(search), only);

  const renderRow = useCallback(
    ({ item }: { item: HistoryRow }) =>
      item.type === 'month' ? (
        <SectionTitle title={formats.time(item.month, 'month')} />
      ) : (
        <DecidedCard urge={item.urge} onDelete={setToDelete} />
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
      {toDelete && <DeleteUrgeDialog urge={toDelete} onClose={() => setToDelete(null)} />}
    </Screen>
  );
}
