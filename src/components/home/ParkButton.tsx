import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { PlusIcon } from '../ui/icons';

/** Below the list, not over it, so that it covers no card and never moves. */
export function ParkButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="border-t border-raised px-lg py-sm">
      <Button
        labelVariant="barButton"
        glyph={PlusIcon}
        label={t('home.park')}
        onPress={() => navigation.navigate('Park')}
      />
    </View>
  );
}
