import { useNavigation } from '@react-navigation/native';

import type { ProFeature } from '../../domain/tiers';
import { useRecords } from './useAppState';
import { useWithPro } from './useWithPro';

export function useOneMoreCategory(): ProFeature {
  return { to: 'addCategory', categoryCount: useRecords((state) => state.categories.length) };
}

/** Opens the form for a new category, by way of the Pro screen when the free places are taken. */
export function useAddCategory(): () => void {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const feature = useOneMoreCategory();
  return () => withPro(feature, () => navigation.navigate('AddCategory'));
}
