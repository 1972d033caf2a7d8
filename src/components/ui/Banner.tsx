import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { t } from '../../i18n';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { CloseIcon, InfoIcon, WarningIcon } from './icons';
import { useIsCramped } from './largeText';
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
  const isCramped = useIsCramped();
  // Phones do not read a new alert out by themselves. On the web this does nothing.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View
      role="alert"
      className={`flex-row items-start rounded-card border bg-card pl-md ${isError ? 'border-danger' : 'border-outline'}`}>
      {!isCramped && (
        <View className="py-md pr-sm">
          <Icon glyph={glyph} tone={isError ? 'danger' : 'accent'} />
        </View>
      )}
      <View className={`flex-1 items-start gap-sm py-md ${onDismiss && !isCramped ? '' : 'pr-md'}`}>
        <Text variant="caption">{text}</Text>
        {children}
        {onDismiss && isCramped && (
          <Button kind="link" label={t('common.dismiss')} onPress={onDismiss} />
        )}
      </View>
      {onDismiss && !isCramped && (
        <IconButton glyph={CloseIcon} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}
