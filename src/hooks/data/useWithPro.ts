import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { unlockFor, type ProFeature } from '../../domain/tiers';
import { useApp } from './useApp';

/**
 * Carries on with a feature at once if it is allowed. Otherwise it shows the Pro screen first, and
 * carries on when the user comes back with Pro.
 */
export function useWithPro(): (
  feature: ProFeature,
  carryOn: () => void,
  giveUp?: () => void
) => void {
  const { pro } = useApp();
  const navigation = useNavigation();
  return useCallback(
    (feature, carryOn, giveUp) => {
      if (pro.allows(feature)) return carryOn();
      const stopLeaving = navigation.addListener('blur', () => {
        stopLeaving();
        const stopReturning = navigation.addListener('focus', () => {
          stopReturning();
          if (pro.allows(feature)) carryOn();
          else giveUp?.();
        });
      });
      navigation.navigate('Pro', { for: unlockFor(feature) });
    },
    [pro, navigation]
  );
}
