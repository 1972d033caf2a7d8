import { useState, type ReactElement } from 'react';

import { PurchaseForm } from '../components/category/PurchaseForm';
import { GoneScreen } from '../components/common/GoneScreen';
import { useCategory } from '../hooks/useAppState';
import type { ScreenProps } from '../navigation/routes';

export function PurchaseScreen({ route }: ScreenProps<'Purchase'>): ReactElement {
  const [category] = useState(useCategory(route.params.id));
  return category ? <PurchaseForm category={category} /> : <GoneScreen subject="category" />;
}
