import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { t } from '../../i18n';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { CloseIcon, InfoIcon, WarningIcon } from './icons';
import { Text } from './Text';

interface Props {
  text: string;
  isError?: boolean;
  glyph?: Glyph;
  onDismiss?(): void;
  children?: ReactNode;
}

export function Banner({
  text,
  isError,
  glyph = isError ? WarningIcon : InfoIcon,
  onDismiss,
  children,
}: Props): ReactElement {
  // Phones do not read a new alert out by themselves. On the web this does nothing.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View
      role="alert"
      className={`flex-row items-start rounded-card border bg-card ${isError ? 'border-danger' : 'border-outline'}`}>
      <View className="p-md pr-0">
        <Icon glyph={glyph} tone={isError ? 'danger' : 'accent'} />
      </View>
      <View className="flex-1 items-start gap-sm p-md pl-sm">
        <Text variant="caption">{text}</Text>
        {children}
      </View>
      {onDismiss && (
        <IconButton glyph={CloseIcon} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}
