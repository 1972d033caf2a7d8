import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import { useScreenProblem } from '../../hooks/data/useScreenProblem';
import { t } from '../../i18n';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '../../i18n/languages';
import { Choice, ChoiceDialog } from '../forms/ChoiceDialog';
import { Text } from '../ui/Text';
import { Row } from './Row';

const nameOf = (language: Language | null): string =>
  language ? LANGUAGES[language].name : t('settings.deviceLanguage');

export function LanguageRow(): ReactElement {
  const { locale } = useApp();
  const { show } = useScreenProblem();
  const chosen = useStore(locale.store, (state) => state.chosen);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  async function choose(language: Language | null): Promise<void> {
    await locale.choose(language).then(
      () => show(null),
      () => show(t('crash.notLoadedHelp'))
    );
    close();
  }

  return (
    <>
      <Row label={t('settings.language')} value={nameOf(chosen)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceDialog
          title={t('settings.language')}
          body={t('settings.languageHelp')}
          onClose={close}>
          {[null, ...LANGUAGE_CODES].map((language) => (
            <Choice
              key={language ?? ''}
              label={nameOf(language)}
              isChosen={language === chosen}
              onPress={() => void choose(language)}>
              <Text>{nameOf(language)}</Text>
            </Choice>
          ))}
        </ChoiceDialog>
      )}
    </>
  );
}
