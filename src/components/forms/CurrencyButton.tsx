import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Currency } from '../../../shared/currencies';
import { distinctSignOf } from '../../domain/money/currencySigns';
import { useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { DownIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CurrencyDialog } from './CurrencyDialog';

interface Props {
  value: Currency;
  onChange(currency: Currency): void;
}

/** The sign at the start of a price field. */
export function CurrencyButton({ value, onChange }: Props): ReactElement {
  const own = useSetting('currency');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('park.currency', { name: t(`currencies.${value}`) })}
        className="mr-xs shrink-0 flex-row items-center gap-xs self-stretch border-r border-raised pr-sm"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}>
        <Text variant="heading" tone="muted">
          {distinctSignOf(value, own)}
        </Text>
        <Icon glyph={DownIcon} size={16} />
      </Touchable>
      {isOpen && (
        <CurrencyDialog
          body={t('park.currencyHelp')}
          chosen={value}
          onChoose={(currency) => {
            setIsOpen(false);
            onChange(currency);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
