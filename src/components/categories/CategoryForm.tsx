import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CATEGORY_NAME_LIMIT } from '../../../shared/limits';
import {
  categoryFormSchema,
  type CategoryFields,
  type CategoryValues,
} from '../../domain/categories/categoryForm';
import { readDays } from '../../domain/categories/readDays';
import { t } from '../../i18n';
import { DaysField } from '../forms/DaysField';
import { Form } from '../forms/Form';
import { NameField } from '../forms/NameField';
import { EmojiField } from './EmojiField';

const REFUSAL_FIELDS = { duplicateName: 'name', startAfterPurchase: 'daysClean' } as const;

interface StartProps {
  isNew: boolean;
  /** Says which date a number of days means. */
  describeStart(days: number): string;
}

function StartField({ isNew, describeStart }: StartProps): ReactElement {
  const days = readDays(useWatch<CategoryFields, 'daysClean'>({ name: 'daysClean' }));
  return (
    <DaysField
      name="daysClean"
      label={t(isNew ? 'categoryForm.daysClean' : 'categoryForm.startedDaysAgo')}
      optional={isNew}
      hint={days === null ? undefined : describeStart(days)}
    />
  );
}

interface Props extends Pick<StartProps, 'describeStart'> {
  title: string;
  initial: CategoryFields;
  save(values: CategoryValues): Promise<unknown>;
  isAbandoned?: boolean;
  children?: ReactNode;
}

export function CategoryForm({ describeStart, children, ...form }: Props): ReactElement {
  return (
    <Form schema={categoryFormSchema} refusalFields={REFUSAL_FIELDS} {...form}>
      <NameField
        limit={CATEGORY_NAME_LIMIT}
        autoFocus
        placeholder={t('categoryForm.namePlaceholder')}
      />
      <StartField isNew={form.initial.name === ''} describeStart={describeStart} />
      <EmojiField />
      {children}
    </Form>
  );
}
