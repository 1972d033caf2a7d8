import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useApp, useFormats } from '../../hooks/data/useApp';
import { useBusyAction } from '../../hooks/data/useBusyAction';
import { t } from '../../i18n';
import { Row } from '../settings/Row';
import { useInstall } from './useInstall';
import { useOpenFile } from './useOpenFile';

export function SaveCopyRow(): ReactElement {
  const { files, safekeeping } = useApp();
  const formats = useFormats();
  const lastCopyAt = useStore(safekeeping.store, (state) => state.lastCopyAt);
  const [isSaving, save] = useBusyAction(files.saveCopy);
  const lastCopy =
    lastCopyAt === null
      ? t('files.noCopyYet')
      : t('files.lastCopy', { date: formats.time(lastCopyAt, 'momentWithYear') });
  return (
    <Row
      label={t('files.saveCopy')}
      help={isSaving ? t('files.savingCopy') : lastCopy}
      onPress={() => void save()}
    />
  );
}

export function OpenFileRow(): ReactElement {
  return <Row label={t('files.openFile')} help={t('files.openFileHelp')} onPress={useOpenFile()} />;
}

export function PasteListRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      label={t('files.pasteList')}
      help={t('files.pasteListHelp')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}

export function InstallRow(): ReactElement {
  const [install, steps] = useInstall();
  return (
    <>
      <Row label={t('eviction.install')} help={t('eviction.installHelp')} onPress={install} />
      {steps}
    </>
  );
}
