import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { Urge } from '../../shared/records';
import { List } from '../components/list/List';
import { Screen } from '../components/layout/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { EmptyHome } from '../components/home/EmptyHome';
import { EvictionNotice } from '../components/files/EvictionNotice';
import { HomeHeader } from '../components/home/HomeHeader';
import { StreaksInView } from '../components/home/MilestoneNote';
import { ParkButton } from '../components/home/ParkButton';
import { StreakLine } from '../components/home/StreakLine';
import { CoolingCard } from '../components/urge/CoolingCard';
import { ReadyCard } from '../components/urge/ReadyCard';
import { UndoBar } from '../components/undoBar/UndoBar';
import { useLanguage } from '../hooks/data/useApp';
import { useRecords } from '../hooks/data/useAppState';
import { useWaitingUrges } from '../hooks/data/useWaitingUrges';
import { t } from '../i18n';

type Section = 'ready' | 'cooling';
type Row =
  | { type: 'title'; id: Section; count: number }
  | { type: Section; id: string; urge: Urge }
  | { type: 'streaks'; id: 'streaks' }
  | { type: 'empty'; id: 'empty' };

const STREAKS: Row = { type: 'streaks', id: 'streaks' };
const EMPTY: Row = { type: 'empty', id: 'empty' };

const HALF_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

function section(type: Section, urges: readonly Urge[]): Row[] {
  if (urges.length === 0) return [];
  return [
    { type: 'title', id: type, count: urges.length },
    ...urges.map((urge) => ({ type, id: urge.id, urge })),
  ];
}

function renderRow({ item }: { item: Row }): ReactElement {
  if (item.type === 'streaks') return <StreakLine />;
  if (item.type === 'empty') return <EmptyHome />;
  if (item.type === 'title')
    return <SectionTitle title={t(`urge.status.${item.id}`)} count={item.count} />;
  return item.type === 'ready' ? <ReadyCard urge={item.urge} /> : <CoolingCard urge={item.urge} />;
}

function WaitingList(): ReactElement {
  const { ready, cooling } = useWaitingUrges();
  const hasStreaks = useRecords((state) => state.categories.length > 0);
  const rows = useMemo(
    () => [
      ...section('ready', ready),
      ...(hasStreaks ? [STREAKS] : []),
      ...section('cooling', cooling),
      ...(ready.length + cooling.length === 0 ? [EMPTY] : []),
    ],
    [ready, cooling, hasStreaks]
  );
  // By place, not by row: the list says nothing when rows move and the same places stay in view.
  const [lastPlaceInView, setLastPlaceInView] = useState(-1);
  const noteView = useCallback(
    ({ viewableItems }: { viewableItems: { index: number | null }[] }) =>
      setLastPlaceInView(viewableItems.at(-1)?.index ?? -1),
    []
  );
  return (
    <StreaksInView value={rows.indexOf(STREAKS) <= lastPlaceInView}>
      <List
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={HomeHeader}
        ListFooterComponent={EvictionNotice}
        viewabilityConfig={HALF_IN_VIEW}
        onViewableItemsChanged={noteView}
      />
    </StreaksInView>
  );
}

export function HomeScreen(): ReactElement {
  useLanguage();
  return (
    <Screen
      footer={
        <>
          <UndoBar />
          <ParkButton />
        </>
      }>
      <WaitingList />
    </Screen>
  );
}
