import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Spinner } from './Spinner';

export function Loading(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center p-xl">
      <Spinner size="large" tone="accent" aria-label={t('common.loading')} />
    </View>
  );
}
