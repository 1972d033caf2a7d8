import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { t } from '../../i18n';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  optional?: boolean;
  /** Stands opposite the label, where it takes no room of its own. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  errorTestID?: string;
}

interface Props extends FieldProps {
  /** For the input's `aria-describedby`. */
  messageId?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  optional,
  aside,
  hint,
  error,
  errorTestID,
  messageId,
  children,
}: Props): ReactElement {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View className="gap-sm">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-sm">
        <Text variant="label">{label}</Text>
        {aside}
        {optional && (
          <Text variant="small" tone="muted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text
          key="error"
          id={messageId}
          role="alert"
          testID={errorTestID}
          variant="caption"
          tone="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text id={messageId} variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
