import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import type { Urge } from '../../shared/records';
import { GoneScreen } from '../components/layout/GoneScreen';
import { HeaderBar } from '../components/layout/HeaderBar';
import { List } from '../components/list/List';
import { Screen } from '../components/layout/Screen';
import { CategoryOverview } from '../components/streak/CategoryOverview';
import { CoolingCard } from '../components/urge/CoolingCard';
import { DecidedCard } from '../components/urge/DecidedCard';
import { ReadyCard } from '../components/urge/ReadyCard';
import { UndoBar } from '../components/undoBar/UndoBar';
import type { DecidedUrge } from '../domain/urges/urges';
import { useCategory } from '../hooks/data/useAppState';
import { useCategoryUrges } from '../hooks/data/useCategoryUrges';
import { useClose } from '../hooks/platform/useClose';
import { useIsPastFirstFrame } from '../hooks/time/useOneStepBehind';
import { usePages } from '../hooks/data/usePages';
import { useReadyAndCooling } from '../hooks/data/useWaitingUrges';
import type { ScreenProps } from '../navigation/routes';

const URGES_PER_PAGE = 40;
const NO_ROWS: Row[] = [];

type Row = { id: string } & (
  { type: 'ready' | 'cooling'; urge: Urge } | { type: 'decided'; urge: DecidedUrge }
);

function renderRow({ item }: { item: Row }): ReactElement {
  if (item.type === 'decided') return <DecidedCard urge={item.urge} />;
  return item.type === 'ready' ? <ReadyCard urge={item.urge} /> : <CoolingCard urge={item.urge} />;
}

export function CategoryScreen({ route, navigation }: ScreenProps<'Category'>): ReactElement {
  const category = useCategory(route.params.id);
  const { waiting, decided } = useCategoryUrges(category);
  const { ready, cooling } = useReadyAndCooling(waiting);
  const isPastFirstFrame = useIsPastFirstFrame();
  const [limit, showMore] = usePages(URGES_PER_PAGE);
  const rows = useMemo(
    (): Row[] => [
      ...ready.map((urge): Row => ({ type: 'ready', id: urge.id, urge })),
      ...cooling.map((urge): Row => ({ type: 'cooling', id: urge.id, urge })),
      ...decided
        .slice(-limit)
        .reverse()
        .map((urge): Row => ({ type: 'decided', id: urge.id, urge })),
    ],
    [ready, cooling, decided, limit]
  );

  // Back from deleting the category, there is nothing left to show.
  const [wasFound] = useState(category !== undefined);
  const isDeleted = useIsFocused() && wasFound && !category;
  const close = useClose();
  useEffect(() => {
    if (isDeleted) close();
  }, [isDeleted, close]);

  if (!category) return <GoneScreen subject="category" />;

  return (
    <Screen
      header={
        <HeaderBar
          title={category.name}
          onEdit={() => navigation.navigate('EditCategory', { id: category.id })}
        />
      }
      footer={<UndoBar />}>
      <List
        data={isPastFirstFrame ? rows : NO_ROWS}
        renderItem={renderRow}
        onEndReached={decided.length > limit ? showMore : undefined}
        ListHeaderComponent={<CategoryOverview category={category} hasPast={isPastFirstFrame} />}
      />
    </Screen>
  );
}
