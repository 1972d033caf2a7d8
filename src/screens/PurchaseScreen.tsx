import { useState, type ReactElement } from 'react';

import { GoneScreen } from '../components/layout/GoneScreen';
import { PurchaseForm } from '../components/purchase/PurchaseForm';
import { isDay } from '../domain/days/days';
import { useCategory } from '../hooks/data/useAppState';
import type { ScreenProps } from '../navigation/routes';

export function PurchaseScreen({ route }: ScreenProps<'Purchase'>): ReactElement {
  const [category] = useState(useCategory(route.params.id));
  // A link can hold anything.
  const { day = '' } = route.params;
  return category ? (
    <PurchaseForm category={category} day={isDay(day) ? day : undefined} />
  ) : (
    <GoneScreen subject="category" />
  );
}
