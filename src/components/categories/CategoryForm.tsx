import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { CATEGORY_NAME_LIMIT } from '../../../shared/limits';
import {
  categoryFormSchema,
  type CategoryFields,
  type CategoryValues,
} from '../../domain/formSchemas';
import { readDays } from '../../domain/readDays';
import { useAttempt } from '../../hooks/useAttempt';
import { useSaveOnce } from '../../hooks/useSaveOnce';
import { t } from '../../i18n';
import { DaysField } from '../forms/DaysField';
import { FormScreen } from '../forms/FormScreen';
import { REFUSED } from '../forms/FormTextField';
import { NameField } from '../forms/NameField';
import { EmojiField } from './EmojiField';

const resolver = zodResolver(categoryFormSchema);

interface Props {
  title: string;
  initial: CategoryFields;
  /** Says which date a number of days means. */
  describeStart(days: number): string;
  save(values: CategoryValues): Promise<unknown>;
  /** Closes the form without asking, because its category is gone. */
  isAbandoned?: boolean;
  children?: ReactNode;
}

export function CategoryForm({
  title,
  initial,
  describeStart,
  save,
  isAbandoned = false,
  children,
}: Props): ReactElement {
  const attempt = useAttempt();
  const { isFinished, saveOnce } = useSaveOnce();
  const form = useForm<CategoryFields, unknown, CategoryValues>({
    resolver,
    defaultValues: initial,
  });
  const days = readDays(useWatch({ control: form.control, name: 'daysClean' }));

  const refuse = (field: keyof CategoryFields) => (message: string) =>
    form.setError(field, { type: REFUSED, message }, { shouldFocus: true });
  const submit = (): void =>
    void form.handleSubmit((values) =>
      saveOnce(() =>
        attempt(save(values), {
          duplicateName: refuse('name'),
          startAfterPurchase: refuse('daysClean'),
        })
      )
    )();

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        isDirty={form.formState.isDirty}
        isFinished={isFinished || isAbandoned}
        onSave={submit}>
        <NameField
          limit={CATEGORY_NAME_LIMIT}
          autoFocus
          placeholder={t('categoryForm.namePlaceholder')}
          onSubmitEditing={submit}
        />
        <DaysField
          name="daysClean"
          label={t(initial.name === '' ? 'categoryForm.daysClean' : 'categoryForm.startedDaysAgo')}
          optional={initial.name === ''}
          hint={days === null ? undefined : describeStart(days)}
          onSubmitEditing={submit}
        />
        <EmojiField />
        {children}
      </FormScreen>
    </FormProvider>
  );
}
