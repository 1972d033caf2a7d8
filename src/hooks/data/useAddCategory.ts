import { useNavigation } from '@react-navigation/native';

import { useApp } from './useApp';

/** Opens the form for a new category, or the Pro screen when the free places are taken. */
export function useAddCategory(): () => void {
  const { categories } = useApp();
  const navigation = useNavigation();
  return () =>
    categories.canAdd()
      ? navigation.navigate('AddCategory')
      : navigation.navigate('Pro', { for: 'category' });
}
