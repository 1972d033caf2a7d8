import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../domain/files/item';
import type { Money } from '../../domain/money/amounts';
import { choicesOf } from '../../domain/money/readings';
import { readPrice } from '../../domain/money/readPrice';
import { useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { choiceLabel, priceProblemText } from '../forms/priceWords';
import { Pill } from '../ui/Pill';
import { TextField } from '../ui/TextField';
import { excerpt } from './excerpt';
import { useAnswer } from './useImport';

export function MissingPrice({ item }: { item: Item }): ReactElement {
  const formats = useFormats();
  const answer = useAnswer();
  const own = useSetting('currency');
  const [typed, setTyped] = useState({ text: '', currency: item.currency ?? own });
  const { row, name, priceText } = item;
  const read = ({ text, currency }: typeof typed): ReturnType<typeof readPrice> =>
    readPrice(text, currency, formats.decimalMark);
  const reading = read(typed);

  function change(next: typeof typed): void {
    const price = read(next);
    setTyped(next);
    answer((importer) => importer.setPrice(row, 'minor' in price ? price : null));
  }
  const choose = (price: Money): void =>
    change({ text: formats.priceText(price), currency: price.currency });

  const isBlank = typed.text.trim() === '';
  const asFound = priceText
    ? t('importing.priceWas', { row, text: excerpt(priceText) })
    : t('importing.priceMissing', { row });
  const choices = isBlank ? item.choices : 'minor' in reading ? [] : choicesOf(reading);
  return (
    <>
      <TextField
        label={name}
        aria-label={t('importing.priceOf', { name })}
        inputMode="decimal"
        placeholder={formats.money({ minor: 0, currency: typed.currency })}
        value={typed.text}
        onChangeText={(text) => change({ ...typed, text })}
        hint={
          'minor' in reading ? t('park.understood', { amount: formats.money(reading) }) : asFound
        }
        error={
          isBlank || 'minor' in reading
            ? undefined
            : priceProblemText(reading.problem, typed.currency, formats)
        }
      />
      {choices.length > 0 && (
        <View className="flex-row flex-wrap gap-sm">
          {choices.map((price) => (
            <Pill
              key={`${price.minor} ${price.currency}`}
              label={choiceLabel(price, choices, formats)}
              onPress={() => choose(price)}
            />
          ))}
        </View>
      )}
    </>
  );
}
