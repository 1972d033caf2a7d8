import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { ForwardIcon, LockIcon } from '../ui/icons';
import { Text, type Tone } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  help?: string;
  value?: string;
  tone?: Tone;
  locked?: boolean;
  /** Makes the row a button. */
  onPress?(): void;
  /** A control at the end of a row that is not a button. */
  children?: ReactNode;
}

const LAYOUT = 'min-h-[56px] flex-row items-center gap-sm rounded-card px-md py-[12px]';

export function Row({ label, help, value, tone, locked, onPress, children }: Props): ReactElement {
  const words = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-md">
      <View className="max-w-full shrink">
        <Text tone={tone}>{label}</Text>
        {help && (
          <Text variant="caption" tone="muted">
            {help}
          </Text>
        )}
      </View>
      {value && <Text tone="muted">{value}</Text>}
    </View>
  );
  if (!onPress) {
    return (
      <View className={LAYOUT}>
        {words}
        {children}
      </View>
    );
  }
  const spoken = [label, value, locked && t('settings.locked')].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={spoken} accessibilityHint={help} className={LAYOUT} onPress={onPress}>
      {words}
      <Icon glyph={locked ? LockIcon : ForwardIcon} size={18} />
    </Touchable>
  );
}
