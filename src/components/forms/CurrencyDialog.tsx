import type { ReactElement } from 'react';

import { CURRENCIES, type Currency } from '../../../shared/currencies';
import { t } from '../../i18n';
import { Text } from '../ui/Text';
import { Choice, ChoiceDialog } from './ChoiceDialog';

interface Props {
  body: string;
  chosen: Currency;
  onChoose(currency: Currency): void;
  onClose(): void;
}

export function CurrencyDialog({ body, chosen, onChoose, onClose }: Props): ReactElement {
  return (
    <ChoiceDialog title={t('settings.currency')} body={body} onClose={onClose}>
      {CURRENCIES.map((currency) => (
        <Choice
          key={currency}
          label={`${currency}, ${t(`currencies.${currency}`)}`}
          isChosen={currency === chosen}
          onPress={() => onChoose(currency)}>
          <Text variant="strong" className="min-w-touch">
            {currency}
          </Text>
          <Text tone="muted">{t(`currencies.${currency}`)}</Text>
        </Choice>
      ))}
    </ChoiceDialog>
  );
}
