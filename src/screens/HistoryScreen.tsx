import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '../components/ui/EmptyState';
import { HeaderBar } from '../components/layout/HeaderBar';
import { HistoryIcon, SearchIcon } from '../components/ui/icons';
import { List } from '../components/list/List';
import { Screen } from '../components/layout/Screen';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { HistoryPlace } from '../components/history/HistoryPlace';
import { MonthDialog } from '../components/history/MonthDialog';
import { MonthHeading } from '../components/history/MonthHeading';
import { useDecidedInScope } from '../components/history/useDecidedInScope';
import { useHistoryRows } from '../components/history/useHistoryRows';
import { DecidedCard } from '../components/urge/DecidedCard';
import { UndoBar } from '../components/undoBar/UndoBar';
import { isMonth, spansMonths, type Month } from '../domain/history/months';
import type { HistoryRow } from '../domain/history/rows';
import type { Decision } from '../domain/urges/urges';
import { useRecords } from '../hooks/data/useAppState';
import { useOneStepBehind } from '../hooks/time/useOneStepBehind';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

function NoRows(): ReactElement {
  const hasDecisions = useRecords((state) => state.urgeIndex.decided.length > 0);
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

const renderRow = ({ item }: { item: HistoryRow }): ReactElement =>
  item.type === 'month' ? (
    <MonthHeading month={item.month} kept={item.kept} />
  ) : (
    <DecidedCard urge={item.urge} dateStyle="day" />
  );

export function HistoryScreen({ route, navigation }: ScreenProps<'History'>): ReactElement {
  const month = isMonth(route.params?.month) ? route.params.month : undefined;
  const { decided, scopeName } = useDecidedInScope(route.params?.category);
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<Decision | null>(null);
  const [isJumping, setIsJumping] = useState(false);
  const choices = { search: useOneStepBehind(search), only, month };
  const { rows, hasLater, showMore } = useHistoryRows(decided, choices);

  function jumpTo(chosen: Month | undefined): void {
    setIsJumping(false);
    setSearch('');
    navigation.setParams({ month: chosen });
  }

  return (
    <Screen header={<HeaderBar title={t('history.title')} />} footer={<UndoBar />}>
      <List
        data={rows}
        renderItem={renderRow}
        onEndReached={showMore}
        onEndReachedThreshold={2}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListHeaderComponent={
          <HistoryFilters search={search} only={only} onSearch={setSearch} onFilter={setOnly}>
            <HistoryPlace
              scopeName={scopeName}
              onClearScope={() => navigation.setParams({ category: undefined })}
              onJump={spansMonths(decided) ? () => setIsJumping(true) : undefined}
              onShowLater={hasLater ? () => jumpTo(undefined) : undefined}
            />
          </HistoryFilters>
        }
        ListEmptyComponent={NoRows}
      />
      {isJumping && (
        <MonthDialog
          decided={decided}
          current={month}
          onChoose={jumpTo}
          onClose={() => setIsJumping(false)}
        />
      )}
    </Screen>
  );
}
