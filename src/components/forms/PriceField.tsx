import { useId, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Currency } from '../../../shared/currencies';
import type { Money } from '../../domain/money/amounts';
import { filledPrice, readPriceFields, type PriceFields } from '../../domain/money/priceSchema';
import type { PriceProblem } from '../../domain/money/readings';
import { useFormats } from '../../hooks/data/useApp';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import { t } from '../../i18n';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { CurrencyButton } from './CurrencyButton';
import { FormTextField } from './FormTextField';
import { choiceLabel, priceProblemText } from './priceWords';

/** `1 2` is on its way to `1 299`, and needs no question yet. */
const HALF_TYPED = /^[\d\s.,']*$/;

type Fields = { price: PriceFields };

/** For a form whose `price` is `PriceFields`. */
export function PriceField({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const formats = useFormats();
  const format = usePriceFormat();
  const readingId = useId();
  const { setValue, clearErrors, formState, getFieldState } = useFormContext<Fields>();
  const price = useWatch<Fields, 'price'>({ name: 'price' });
  const reading = readPriceFields(price, format);
  const [amount, refusal] = 'minor' in reading ? [reading, undefined] : [undefined, reading];
  const { currency } = amount ?? price;
  const choices = refusal?.choices ?? [];

  const explain = (problem: string): string =>
    problem === 'required' && choices.length > 0
      ? t('fieldProblem.price.pickOrType')
      : priceProblemText(problem as PriceProblem, currency, formats);

  function setPrice(fields: PriceFields): void {
    setValue('price', fields, { shouldDirty: true });
    clearErrors('price');
  }

  // The typed sign would overrule the button, so the text keeps only its figures.
  const changeCurrency = (chosen: Currency): void =>
    setPrice({
      ...price,
      text: amount && !HALF_TYPED.test(price.text) ? formats.priceText(amount) : price.text,
      currency: chosen,
    });

  const problem = refusal?.problem === 'required' ? undefined : refusal?.problem;
  const isQuestion = problem?.startsWith('which') && !HALF_TYPED.test(price.text);
  const { isTouched, invalid } = getFieldState('price.text', formState);
  const showsChoices = choices.length > 0 && (!problem || isQuestion || isTouched || invalid);
  const understood = amount && t('park.understood', { amount: formats.money(amount) });
  const labelOf = (choice: Money): string => choiceLabel(choice, choices, formats);

  return (
    <View className="gap-sm">
      <FormTextField
        name="price.text"
        label={t('park.price')}
        aside={
          understood && (
            <Text id={readingId} testID="price-reading" variant="caption" tone="muted" tabular>
              {understood}
            </Text>
          )
        }
        {...(understood && { accessibilityHint: understood, 'aria-describedby': readingId })}
        explain={explain}
        earlyProblem={problem}
        {...(problem && isQuestion && { error: explain(problem) })}
        errorTestID="price-error"
        hint={!problem && showsChoices ? explain('required') : undefined}
        autoFocus={autoFocus}
        inputMode="decimal"
        placeholder={formats.priceText({ minor: 0, currency })}
        className="text-heading font-semibold"
        prefix={<CurrencyButton value={currency} onChange={changeCurrency} />}
      />
      {showsChoices && (
        <View className="flex-row flex-wrap gap-sm">
          {choices.map((choice) => (
            <Pill
              key={labelOf(choice)}
              label={labelOf(choice)}
              onPress={() => setPrice(filledPrice(choice, formats))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
