import type { ReactElement } from 'react';

import type { Category, Settings, Urge } from '../../../shared/records';
import type { Formats } from '../../domain/formats';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useBackup } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import type { LostChangeNotice } from '../../store/backup/types';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { BackupBanner } from './BackupBanner';

/** Any more would push the urges off Home. */
const MOST_SHOWN = 3;

function whatHappened({ kind, name, wasDeleted, groups, values }: LostChangeNotice): string {
  if (kind === 'settings') return t('backup.lost.settings');
  const status = groups.includes('status') && values.status;
  const change = status === 'kept' || status === 'bought' ? status : 'changed';
  return t(wasDeleted ? `backup.lost.${change}ThenDeleted` : `backup.lost.${change}`, { name });
}

/** So that the user can tell whether to put it back. */
function lostValues({ groups, values }: LostChangeNotice, formats: Formats): string[] {
  const urge = values as Urge;
  return groups.flatMap((group) => {
    if (group === 'priceMinor')
      return t('backup.lost.price', {
        value: formats.money({ minor: urge.priceMinor, currency: urge.currency }),
      });
    if (group === 'cleanSince')
      return t('categoryForm.startsOn', {
        date: formats.time((values as Category).cleanSince, 'date'),
      });
    if (group === 'themeId')
      return t('backup.lost.theme', { value: t(`themes.${(values as Settings).themeId}`) });
    const isText = group === 'name' || group === 'note' || group === 'currency';
    return isText && urge[group] ? t(`backup.lost.${group}`, { value: urge[group] }) : [];
  });
}

export function LostChanges(): ReactElement {
  const { backup } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const notices = useBackup((state) => state.lostChanges);
  return (
    <>
      {notices.slice(0, MOST_SHOWN).map((notice) => (
        <BackupBanner
          key={notice.id}
          text={whatHappened(notice)}
          onDismiss={() => void runAction(backup.dismissLostChange(notice.id))}>
          {lostValues(notice, formats).map((line) => (
            <Text key={line} variant="caption" tone="muted">
              {line}
            </Text>
          ))}
          <Button
            kind="secondary"
            label={t('backup.lost.putBack')}
            about={notice.name || undefined}
            onPress={() => void runAction(backup.putBack(notice.id))}
          />
        </BackupBanner>
      ))}
      {notices.length > MOST_SHOWN && (
        <Text variant="caption" tone="muted">
          {t('backup.lost.more', { count: notices.length - MOST_SHOWN })}
        </Text>
      )}
    </>
  );
}
