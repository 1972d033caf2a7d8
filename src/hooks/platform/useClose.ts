import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen once, however often it is called. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
