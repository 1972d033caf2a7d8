import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useClose } from '../../hooks/platform/useClose';
import { useEscapeKey } from '../../hooks/platform/useEscapeKey';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import type { Glyph } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BackIcon, CloseIcon, EditIcon } from '../ui/icons';
import { useIsCramped } from '../ui/largeText';
import { Text } from '../ui/Text';

/** Close enough that the title does not jump when the buttons have been measured. */
const USUAL_WIDTH = { word: 68, arrow: 48 };

/** Makes up for the narrower button, so that the title is centred, as far as there is room. */
function Balance({ width }: { width: number }): ReactElement | null {
  // An empty one would still be given a share by Yoga, which then leaves that room unused.
  return width > 0 ? <View style={{ flexGrow: 1000, maxWidth: width }} /> : null;
}

interface BarButtonProps {
  label: string;
  /** Takes the word's place where large text would leave the title no room. */
  glyph: Glyph;
  onPress(): void;
}

function BarButton({ glyph, ...button }: BarButtonProps): ReactElement {
  if (useIsCramped()) return <IconButton glyph={glyph} tone="accent" size={28} {...button} />;
  return <Button kind="link" labelVariant="barButton" {...button} />;
}

interface Props {
  title: string;
  /** A word for leaving a form or a sheet. Without one there is a back arrow. */
  closeLabel?: string;
  onEdit?(): void;
}

export function HeaderBar({ title, closeLabel, onEdit }: Props): ReactElement {
  const close = useClose();
  useEscapeKey(close);
  const isCramped = useIsCramped();
  const [closeWidth, setCloseWidth] = useState(USUAL_WIDTH[closeLabel ? 'word' : 'arrow']);
  const [editWidth, setEditWidth] = useState(USUAL_WIDTH.arrow);
  const difference = closeWidth - (onEdit ? editWidth : 0);
  return (
    <View className={`flex-row items-center py-sm ${isCramped ? 'px-sm' : 'px-md'}`}>
      <View onLayout={({ nativeEvent }) => setCloseWidth(nativeEvent.layout.width)}>
        {closeLabel ? (
          <BarButton glyph={CloseIcon} label={closeLabel} onPress={close} />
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
      <Balance width={-difference} />
      <Text
        variant="barTitle"
        level={1}
        numberOfLines={2}
        className="mx-xs min-w-0 shrink grow text-center">
        {title}
      </Text>
      <Balance width={difference} />
      {onEdit && (
        <View onLayout={({ nativeEvent }) => setEditWidth(nativeEvent.layout.width)}>
          <BarButton glyph={EditIcon} label={t('common.edit')} onPress={onEdit} />
        </View>
      )}
    </View>
  );
}
