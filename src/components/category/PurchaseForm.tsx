import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { URGE_NAME_LIMIT } from '../../../shared/limits';
import type { Urge } from '../../../shared/records';
import type { CategoryGroup } from '../../domain/categories';
import {
  purchaseFormSchema,
  type PurchaseFields,
  type PurchaseValues,
} from '../../domain/formSchemas';
import { ensure } from '../../domain/refusal';
import { daysBefore } from '../../domain/streaks';
import { priceOf } from '../../domain/tally';
import { useApp, useFormats } from '../../hooks/useApp';
import { useSetting } from '../../hooks/useAppState';
import { useAttempt } from '../../hooks/useAttempt';
import { useSaveOnce } from '../../hooks/useSaveOnce';
import { useCategoryBook } from '../../hooks/useStreak';
import { t } from '../../i18n';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { Field } from '../common/Field';
import { Pill } from '../common/Pill';
import { FormScreen } from '../forms/FormScreen';
import { NameField } from '../forms/NameField';
import { PriceField } from '../forms/PriceField';
import { PurchaseDayField } from './PurchaseDayField';

export function PurchaseForm({ category }: { category: CategoryGroup }): ReactElement {
  const { urges, decisions, clock } = useApp();
  const formats = useFormats();
  const attempt = useAttempt();
  const { isFinished, saveOnce } = useSaveOnce();
  const { waiting } = useCategoryBook(category);
  const [currency] = useState(useSetting('currency'));
  const form = useForm<PurchaseFields, unknown, PurchaseValues>({
    resolver: zodResolver(purchaseFormSchema({ currency, decimalMark: formats.decimalMark })),
    defaultValues: {
      wasParked: false,
      urgeId: '',
      name: t('purchase.defaultName', { category: category.name }),
      priceMinor: '',
      daysAgo: '0',
    },
  });
  const urgeId = useWatch({ control: form.control, name: 'urgeId' });
  const chosen = waiting.find(({ id }) => id === urgeId);
  const choose = (id: string): void => {
    form.setValue('urgeId', id);
    form.setValue('wasParked', id !== '');
  };

  async function record(values: PurchaseValues): Promise<Urge> {
    const boughtAt = daysBefore(clock.now(), values.daysAgo);
    if (!values.wasParked) {
      const { name, priceMinor } = values;
      return urges.recordPurchase(
        { name, priceMinor, currency, categoryId: category.id },
        boughtAt
      );
    }
    ensure(chosen !== undefined, 'changed');
    return urges.markBought(chosen, boughtAt);
  }

  // The day's field says so as soon as the day is chosen.
  const alreadyShown = (): void => form.setFocus('daysAgo');
  const submit = (): void =>
    void form.handleSubmit((values) =>
      saveOnce(() =>
        attempt(record(values).then(decisions.announce), { boughtBeforeParked: alreadyShown })
      )
    )();

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('purchase.title')}
        isDirty={form.formState.isDirty}
        isFinished={isFinished}
        onSave={submit}>
        {(waiting.length > 0 || urgeId !== '') && (
          <Field label={t('purchase.what')}>
            <ChoiceGroup label={t('purchase.what')}>
              {waiting.map((urge) => (
                <Pill
                  key={urge.id}
                  label={`${urge.name} · ${formats.money(priceOf(urge))}`}
                  selected={urge.id === urgeId}
                  onPress={() => choose(urge.id)}
                />
              ))}
              <Pill
                label={t('purchase.somethingElse')}
                selected={urgeId === ''}
                onPress={() => choose('')}
              />
            </ChoiceGroup>
          </Field>
        )}
        {urgeId === '' && (
          <>
            <NameField
              limit={URGE_NAME_LIMIT}
              selectTextOnFocus
              onSubmitEditing={() => form.setFocus('priceMinor')}
            />
            <PriceField currency={currency} autoFocus={waiting.length === 0} onSubmit={submit} />
          </>
        )}
        <PurchaseDayField category={category} urge={chosen} />
      </FormScreen>
    </FormProvider>
  );
}
