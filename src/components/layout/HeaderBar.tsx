import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useClose } from '../../hooks/platform/useClose';
import { useEscapeKey } from '../../hooks/platform/useEscapeKey';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { BackIcon } from '../ui/icons';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** A word for leaving a form or a sheet. Without one there is a back arrow. */
  closeLabel?: string;
  onEdit?(): void;
}

export function HeaderBar({ title, closeLabel, onEdit }: Props): ReactElement {
  const close = useClose();
  useEscapeKey(close);
  return (
    <View className="flex-row items-center gap-xs px-md py-sm">
      <View className={`grow basis-0 items-start ${closeLabel ? 'min-w-[4.5rem]' : 'min-w-touch'}`}>
        {closeLabel ? (
          <Button kind="link" label={closeLabel} onPress={close} />
        ) : (
          <IconButton
            glyph={BackIcon}
            tone="ink"
            size={28}
            label={t('common.back')}
            onPress={close}
          />
        )}
      </View>
      <Text variant="heading" level={1} numberOfLines={2} className="min-w-0 shrink text-center">
        {title}
      </Text>
      <View className={`grow basis-0 items-end ${onEdit ? 'min-w-[3.5rem]' : ''}`}>
        {onEdit && <Button kind="link" label={t('common.edit')} onPress={onEdit} />}
      </View>
    </View>
  );
}
