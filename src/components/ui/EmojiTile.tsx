import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Icon } from './Icon';
import { SnowflakeIcon } from './icons';

export function EmojiTile({ emoji }: { emoji: string | undefined }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-touch w-touch items-center justify-center rounded-card bg-raised">
      {emoji ? (
        <Text allowFontScaling={false} className="text-[24px] text-ink">
          {emoji}
        </Text>
      ) : (
        <Icon glyph={SnowflakeIcon} size={24} />
      )}
    </View>
  );
}
