import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';

/** Out of the way until it is asked for, since a day is nearly always enough. */
export function TimeOfDayField(): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return isShown ? (
    <View className="w-full">
      <FormTextField
        name="timeOfDay"
        label={t('day.time')}
        optional
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        placeholder={t('day.timePlaceholder')}
        explain={() => t('day.notATime')}
      />
    </View>
  ) : (
    <Button
      kind="link"
      className="-ml-sm self-start"
      label={t('day.addTime')}
      onPress={() => setIsShown(true)}
    />
  );
}
