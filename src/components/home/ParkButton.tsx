import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Icon } from '../common/Icon';
import { PlusIcon } from '../common/icons';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function ParkButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      className="absolute bottom-md right-lg flex-row items-center gap-sm rounded-pill bg-accent py-md pl-md pr-lg shadow-lg"
      onPress={() => navigation.navigate('Park')}>
      <Icon glyph={PlusIcon} tone="onAccent" size={24} />
      <Text variant="strong" tone="onAccent" maxFontSizeMultiplier={1.6}>
        {t('home.park')}
      </Text>
    </Touchable>
  );
}

/** Ends the list, so that the last row can scroll clear of the button. */
export function ParkButtonClearance(): ReactElement {
  return <View className="h-[4.5rem]" />;
}
