import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { CalendarIcon, CloseIcon } from '../ui/icons';
import { Pill } from '../ui/Pill';

interface Props {
  scopeName: string | undefined;
  onClearScope(): void;
  /** Each of these is left out when it would lead nowhere. */
  onJump?(): void;
  onShowLater?(): void;
}

/** Which category and month the list is at, and the ways to another. */
export function HistoryPlace({
  scopeName,
  onClearScope,
  onJump,
  onShowLater,
}: Props): ReactElement | null {
  if (scopeName === undefined && !onJump && !onShowLater) return null;
  return (
    <View className="flex-row flex-wrap gap-sm">
      {onJump && <Pill glyph={CalendarIcon} label={t('history.jump')} onPress={onJump} />}
      {scopeName !== undefined && (
        <Pill
          glyph={CloseIcon}
          label={scopeName}
          spokenLabel={t('history.showEveryCategory', { name: scopeName })}
          onPress={onClearScope}
        />
      )}
      {onShowLater && <Button kind="link" label={t('history.showLater')} onPress={onShowLater} />}
    </View>
  );
}
