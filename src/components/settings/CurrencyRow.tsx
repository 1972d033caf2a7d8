import { useState, type ReactElement } from 'react';

import { useApp } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { CurrencyDialog } from '../forms/CurrencyDialog';
import { Row } from './Row';

export function CurrencyRow(): ReactElement {
  const { changeSettings } = useApp();
  const runAction = useRunAction();
  const chosen = useSetting('currency');
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Row label={t('settings.currency')} value={chosen} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencyDialog
          body={t('settings.currencyHelp')}
          chosen={chosen}
          onChoose={(currency) => void runAction(changeSettings({ currency })).then(close)}
          onClose={close}
        />
      )}
    </>
  );
}
