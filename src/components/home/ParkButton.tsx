import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRecentDecision } from '../../hooks/data/useRecentDecision';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { PlusIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ParkButton(): ReactElement {
  const navigation = useNavigation();
  // Lifted by the undo bar, the whole button would cover the next card's choices.
  const isSmall = useRecentDecision() !== null;
  return (
    <Touchable
      aria-label={t('home.park')}
      className={`absolute flex-row items-center justify-center gap-sm rounded-pill bg-accent shadow-lg ${isSmall ? 'bottom-sm right-md' : 'bottom-md right-lg py-md pl-md pr-lg'}`}
      onPress={() => navigation.navigate('Park')}>
      <Icon glyph={PlusIcon} tone="onAccent" size={24} />
      {!isSmall && (
        <Text variant="strong" tone="onAccent" maxFontSizeMultiplier={1.6}>
          {t('home.park')}
        </Text>
      )}
    </Touchable>
  );
}

/** Ends the list, so that the last row can scroll clear of the button. */
export function ParkButtonClearance(): ReactElement {
  return <View className="h-[4.5rem]" />;
}
