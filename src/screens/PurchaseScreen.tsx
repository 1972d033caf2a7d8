import { useState, type ReactElement } from 'react';

import { GoneScreen } from '../components/layout/GoneScreen';
import { PurchaseForm } from '../components/purchase/PurchaseForm';
import { useCategory } from '../hooks/data/useAppState';
import type { ScreenProps } from '../navigation/routes';

export function PurchaseScreen({ route }: ScreenProps<'Purchase'>): ReactElement {
  const [category] = useState(useCategory(route.params.id));
  return category ? <PurchaseForm category={category} /> : <GoneScreen subject="category" />;
}
