import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { minorPerMajor, type Currency } from '../../../shared/currencies';
import { MAX_PRICE_MAJOR } from '../../../shared/limits';
import { signOf } from '../../domain/money/currencySigns';
import type { PriceProblem } from '../../domain/money/readings';
import { readPrice } from '../../domain/money/readPrice';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Text } from '../ui/Text';
import { FormTextField } from './FormTextField';

const EXAMPLE_MINOR = 1299;

interface Props {
  currency: Currency;
  autoFocus?: boolean;
}

export function PriceField({ currency, autoFocus }: Props): ReactElement {
  const formats = useFormats();
  const typed = useWatch<{ priceMinor: string }, 'priceMinor'>({ name: 'priceMinor' });
  const reading = readPrice(typed, currency, formats.decimalMark);
  const explain = (problem: string): string =>
    t(`fieldProblem.price.${problem as PriceProblem}`, {
      currency,
      currencyName: t(`currencies.${currency}`),
      example: formats.priceText({ minor: EXAMPLE_MINOR, currency }),
      limit: formats.money({ minor: MAX_PRICE_MAJOR * minorPerMajor(currency), currency }),
    });
  return (
    <FormTextField
      name="priceMinor"
      label={t('park.price')}
      explain={explain}
      earlyProblem={
        'problem' in reading && reading.problem !== 'required' ? reading.problem : undefined
      }
      errorTestID="price-error"
      hint={
        'minor' in reading ? t('park.understood', { amount: formats.money(reading) }) : undefined
      }
      autoFocus={autoFocus}
      inputMode="decimal"
      placeholder={formats.priceText({ minor: 0, currency })}
      className="text-heading font-semibold"
      prefix={
        <Text variant="heading" tone="muted">
          {signOf(currency)}
        </Text>
      }
    />
  );
}
