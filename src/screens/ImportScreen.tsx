import { useEffect, useState, type ReactElement } from 'react';

import { MAX_RECORDS } from '../../shared/limits';
import { ImportPreview } from '../components/files/ImportPreview';
import { ReadingProgress } from '../components/files/ReadingProgress';
import { useAnswer, useImportState } from '../components/files/useImport';
import { useOpenFile } from '../components/files/useOpenFile';
import { FormScreen } from '../components/forms/FormScreen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { WarningIcon } from '../components/ui/icons';
import { Text } from '../components/ui/Text';
import { TextField } from '../components/ui/TextField';
import { MAX_FILE_MEGABYTES } from '../domain/files/fileProblem';
import { changesNothing } from '../domain/files/importPlan';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useBusyAction } from '../hooks/data/useBusyAction';
import { useScreenProblem } from '../hooks/data/useScreenProblem';
import { useIsShortScreen } from '../hooks/platform/useIsShortScreen';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';
import { openQuestionIn } from '../store/files/importer';

/** Previews the file that was just picked or, with none, asks for a list to be pasted. */
export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { files } = useApp();
  const { decimalMark } = useFormats();
  const { show } = useScreenProblem();
  const fileName = useImportState((state) => state.fileName);
  const isReading = useImportState((state) => state.percentRead !== null);
  const problem = useImportState((state) => state.problem);
  const preview = useImportState((state) => state.preview);
  const isShort = useIsShortScreen();
  const answer = useAnswer();
  const openFile = useOpenFile();
  const [pasted, setPasted] = useState('');
  const [isDone, setIsDone] = useState(false);
  const [isImporting, confirm] = useBusyAction(() =>
    files.withImporter((importer) => importer.confirm())
  );

  useEffect(() => () => void files.withImporter((importer) => importer.abandon()), [files]);
  useEffect(() => {
    if (isDone) navigation.popTo('Tabs', { screen: 'Home' });
  }, [isDone, navigation]);

  const isPasting = fileName === null && !preview && !isReading;
  const problemText = problem
    ? t(`importing.problem.${problem}`, { megabytes: MAX_FILE_MEGABYTES, limit: MAX_RECORDS })
    : undefined;
  const editList = (): void => answer((importer) => importer.abandon());

  function mainAction(): [label: string, onPress: () => void] {
    if (isPasting)
      return [
        t('importing.preview'),
        () => answer((importer) => importer.read(pasted, decimalMark)),
      ];
    if (problem || (preview && (!preview.fits || changesNothing(preview.plan)))) {
      return fileName === null
        ? [t('importing.editList'), editList]
        : [t('importing.anotherFile'), openFile];
    }
    const date = preview && openQuestionIn(preview);
    return [
      t('importing.confirm'),
      () => (date ? show(t('importing.dates.first', { date })) : void confirm().then(setIsDone)),
    ];
  }
  const [label, onPress] = mainAction();

  return (
    <FormScreen
      title={t('importing.title')}
      saveLabel={label}
      isSaving={isImporting || isDone || isReading}
      isDirty={!isDone && (pasted.trim() !== '' || Boolean(preview?.answers.prices.size))}
      isFinished={false}
      onSave={onPress}>
      {fileName !== null && (
        <Text tone="muted" numberOfLines={2}>
          {fileName}
        </Text>
      )}
      {isPasting && (
        <TextField
          label={t('importing.list')}
          hint={t('importing.listHelp')}
          error={problemText}
          value={pasted}
          onChangeText={setPasted}
          autoFocus
          autoCorrect={false}
          multiline
          textAlignVertical="top"
          // Any taller, and the keyboard would push its first line off a small phone.
          className={`${isShort ? 'h-[120px]' : 'h-[200px]'} text-body`}
        />
      )}
      {!isPasting && problem && (
        <EmptyState glyph={WarningIcon} title={t('importing.nothingChanged')} help={problemText} />
      )}
      {isReading && !preview && <ReadingProgress />}
      {preview && <ImportPreview preview={preview} />}
      {preview && fileName === null && onPress !== editList && (
        <Button kind="link" label={t('importing.editList')} onPress={editList} />
      )}
    </FormScreen>
  );
}
