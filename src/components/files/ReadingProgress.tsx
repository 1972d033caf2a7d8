import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';
import { useImportState } from './useImport';

/** Follows the percentage itself, so that a step does not redraw the whole screen. */
export function ReadingProgress(): ReactElement {
  const percent = useImportState((state) => state.percentRead ?? 0);
  return (
    <View role="status" className="gap-sm">
      <Text tabular>{t('importing.reading', { percent })}</Text>
      <Meter percent={percent} />
    </View>
  );
}
