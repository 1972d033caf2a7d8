import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CURRENCIES, type Currency } from '../../../shared/currencies';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { CheckIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  body: string;
  chosen: Currency;
  onChoose(currency: Currency): void;
  onClose(): void;
}

export function CurrencyDialog({ body, chosen, onChoose, onClose }: Props): ReactElement {
  return (
    <Dialog
      title={t('settings.currency')}
      body={body}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}>
      <View role="radiogroup" aria-label={t('settings.currency')}>
        {CURRENCIES.map((currency) => (
          <Touchable
            key={currency}
            role="radio"
            aria-checked={currency === chosen}
            aria-label={`${currency}, ${t(`currencies.${currency}`)}`}
            className={`flex-row items-center gap-sm rounded-button p-sm ${currency === chosen ? 'bg-wash' : ''}`}
            onPress={() => onChoose(currency)}>
            <View className="flex-1 flex-row flex-wrap items-center gap-x-sm">
              <Text variant="strong" className="min-w-touch">
                {currency}
              </Text>
              <Text tone="muted">{t(`currencies.${currency}`)}</Text>
            </View>
            {currency === chosen && <Icon glyph={CheckIcon} tone="accent" />}
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}
