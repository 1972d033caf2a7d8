import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_NAME_LIMIT } from '../../../shared/limits';
import {
  categorySchemas,
  type CategoryFields,
  type CategoryValues,
} from '../../domain/categories/categoryForm';
import { useTypedWords } from '../../hooks/data/useTypedWords';
import { t } from '../../i18n';
import { DaysField } from '../forms/DaysField';
import { Form } from '../forms/Form';
import { NameField } from '../forms/NameField';
import { EmojiField } from './EmojiField';
import { StartField, type StartFieldProps } from './StartField';

const REFUSAL_FIELDS = { duplicateName: 'name', inFuture: 'day' } as const;

interface Props extends StartFieldProps {
  title: string;
  initial: Omit<CategoryFields, 'day' | 'timeOfDay'>;
  save(values: CategoryValues): Promise<unknown>;
  /** The longest run that the app has seen for itself. */
  bestOnRecord?: number;
  isAbandoned?: boolean;
  children?: ReactNode;
}

export function CategoryForm({
  opened,
  describeStart,
  initial,
  bestOnRecord,
  children,
  ...form
}: Props): ReactElement {
  const words = useTypedWords();
  const schemas = useMemo(() => categorySchemas(words, opened !== undefined), [words, opened]);
  return (
    <Form
      schema={schemas.whole}
      initial={{ ...initial, day: '', timeOfDay: '' }}
      refusalFields={REFUSAL_FIELDS}
      {...form}>
      <NameField
        limit={CATEGORY_NAME_LIMIT}
        // An edit is as often for the start, which the keyboard would cover.
        autoFocus={!opened}
        placeholder={t('categoryForm.namePlaceholder')}
      />
      <View className="gap-sm">
        <StartField schema={schemas.start} opened={opened} describeStart={describeStart} />
        <DaysField
          name="bestStreakDays"
          label={t('categoryForm.best')}
          optional
          placeholder=""
          hint={
            bestOnRecord
              ? t('categoryForm.bestOnRecord', { count: bestOnRecord })
              : t('categoryForm.bestHelp')
          }
        />
      </View>
      <EmojiField followsName={!opened} />
      {children}
    </Form>
  );
}
