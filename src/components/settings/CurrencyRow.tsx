import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CURRENCIES } from '../../../shared/currencies';
import { useApp } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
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
        <Dialog title={t('settings.currency')} body={t('settings.currencyHelp')} onClose={close}>
          <View role="radiogroup" aria-label={t('settings.currency')}>
            {CURRENCIES.map((currency) => (
              <Touchable
                key={currency}
                role="radio"
                aria-checked={currency === chosen}
                aria-label={`${currency}, ${t(`currencies.${currency}`)}`}
                className={`flex-row items-center gap-sm rounded-button px-sm ${currency === chosen ? 'bg-wash' : ''}`}
                onPress={() => void runAction(changeSettings({ currency })).then(close)}>
                <Text variant="strong" className="w-[3rem]">
                  {currency}
                </Text>
                <Text tone="muted" className="flex-1">
                  {t(`currencies.${currency}`)}
                </Text>
                {currency === chosen && <Icon glyph={CheckIcon} tone="accent" />}
              </Touchable>
            ))}
          </View>
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
