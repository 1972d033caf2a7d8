import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../ui/Banner';

export function BackupBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View testID="backup-notice">
      <Banner {...props} />
    </View>
  );
}
