import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useBackup } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { InstallRow, OpenFileRow, PasteListRow, SaveCopyRow } from '../files/FileRows';
import { useIsAtRisk } from '../files/useIsAtRisk';
import { Text } from '../ui/Text';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { PlainHttpNote } from './PlainHttpNote';
import { Section } from './Section';

export function DataSection(): ReactElement {
  const isBackedUp = useBackup((state) => state.account !== null && state.lastSyncAt !== null);
  const isAtRisk = useIsAtRisk();
  const onDevice = Platform.OS === 'web' ? 'settings.livesInBrowser' : 'settings.livesOnPhone';
  return (
    <Section title={t('settings.data')}>
      <Text tone="muted" className="px-md py-[12px]">
        {t(isBackedUp ? 'settings.livesInCloud' : onDevice)}
      </Text>
      <PlainHttpNote />
      {isAtRisk && <InstallRow />}
      <SaveCopyRow />
      <OpenFileRow />
      <PasteListRow />
      <ExportRow />
      <DeleteAllRow />
      <DeleteAccountRow />
    </Section>
  );
}
