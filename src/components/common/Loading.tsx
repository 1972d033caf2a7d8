import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { t } from '../../i18n';
import { usePalette } from '../../theme/ThemeScope';

export function Loading(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center p-xl">
      <ActivityIndicator
        size="large"
        color={usePalette().accent}
        aria-label={t('common.loading')}
      />
    </View>
  );
}
