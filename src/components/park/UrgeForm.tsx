import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import type { Currency } from '../../../shared/currencies';
import { NOTE_LIMIT, URGE_NAME_LIMIT } from '../../../shared/limits';
import { urgeFormSchema, type UrgeFields } from '../../domain/formSchemas';
import type { UrgeDetails } from '../../domain/urges';
import { useFormats } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { useSaveOnce } from '../../hooks/useSaveOnce';
import { t } from '../../i18n';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { LengthField } from '../forms/LengthField';
import { NameField } from '../forms/NameField';
import { PriceField } from '../forms/PriceField';
import { tooLongText } from '../forms/tooLongText';
import { CategoryChoice } from './CategoryChoice';

interface Props {
  title: string;
  currency: Currency;
  initial: UrgeFields;
  /** When the wait began, for an urge that is already parked. */
  parkedAt?: number;
  /** False for a ready urge, whose wait is over. */
  hasLength: boolean;
  save(details: UrgeDetails): Promise<unknown>;
}

export function UrgeForm({
  title,
  currency,
  initial,
  parkedAt,
  hasLength,
  save,
}: Props): ReactElement {
  const { decimalMark } = useFormats();
  const attempt = useAttempt();
  const { isFinished, saveOnce } = useSaveOnce();
  const resolver = useMemo(
    () => zodResolver(urgeFormSchema({ currency, decimalMark })),
    [currency, decimalMark]
  );
  const form = useForm<UrgeFields, unknown, UrgeDetails>({ resolver, defaultValues: initial });
  const submit = (): void =>
    void form.handleSubmit((details) => saveOnce(() => attempt(save(details))))();

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        isDirty={form.formState.isDirty}
        isFinished={isFinished}
        onSave={submit}>
        <NameField
          limit={URGE_NAME_LIMIT}
          autoFocus
          placeholder={t('park.namePlaceholder')}
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => form.setFocus('priceMinor')}
        />
        <PriceField currency={currency} onSubmit={submit} />
        <Controller
          control={form.control}
          name="categoryId"
          render={({ field }) => <CategoryChoice value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          name="note"
          label={t('park.note')}
          optional
          multiline
          textAlignVertical="top"
          className="min-h-[5rem] text-body"
          placeholder={t('park.notePlaceholder')}
          explain={(_problem, typed) => tooLongText(typed, NOTE_LIMIT)}
        />
        {hasLength && (
          <Controller
            control={form.control}
            name="coolHours"
            render={({ field }) => (
              <LengthField value={field.value} parkedAt={parkedAt} onChange={field.onChange} />
            )}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
