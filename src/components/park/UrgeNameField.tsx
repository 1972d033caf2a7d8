import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { URGE_NAME_LIMIT } from '../../../shared/limits';
import type { Urge } from '../../../shared/records';
import { splitPasted } from '../../domain/shops/pastedText';
import { itemOfShared, itemOfUrge, type UrgeFields } from '../../domain/urges/urgeForm';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import { t } from '../../i18n';
import { NameField } from '../forms/NameField';
import { EarlierUrges } from './EarlierUrges';
import { sharedProblemText } from './sharedProblemText';
import { useFill } from './useFill';

interface Props {
  autoFocus: boolean;
  offersEarlier: boolean;
}

/** The name, which also fills the other fields: from a shop's pasted text, or an earlier urge. */
export function UrgeNameField({ autoFocus, offersEarlier }: Props): ReactElement {
  const { recordsStore } = useApp();
  const formats = useFormats();
  const format = usePriceFormat();
  const { getValues, setFocus } = useFormContext<UrgeFields>();
  const { complete, overwrite, question } = useFill();
  const [problem, setProblem] = useState<string>();

  function takePaste(text: string): string {
    const { name: before, price } = getValues();
    const shared = splitPasted(before, text, format);
    setProblem(shared ? sharedProblemText(shared, formats) : undefined);
    if (!shared) return text;
    if (shared.problem === 'tooLong') return before;
    const { name, ...details } = itemOfShared(shared, price.currency, formats);
    complete(details);
    // On a small phone the keyboard would hide the amounts to pick from.
    if (shared.choices.length > 0) Keyboard.dismiss();
    else if (name && !shared.price && !price.text) setFocus('price.text');
    return name;
  }

  function repeat(urge: Urge): void {
    const { name, ...details } = itemOfUrge(urge, formats);
    const category = recordsStore.getState().categoryByMember.get(urge.categoryId ?? '');
    overwrite({ name, categoryId: getValues('categoryId') ?? category?.id });
    complete(details);
  }

  return (
    <View className="gap-sm">
      <NameField
        limit={URGE_NAME_LIMIT}
        autoFocus={autoFocus}
        placeholder={t('park.namePlaceholder')}
        next="price.text"
        rewrite={takePaste}
        {...(problem && { error: problem })}
      />
      {offersEarlier && <EarlierUrges onChoose={repeat} />}
      {question}
    </View>
  );
}
