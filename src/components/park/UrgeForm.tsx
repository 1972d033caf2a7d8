import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { NOTE_LIMIT } from '../../../shared/limits';
import { MAX_LINK_LENGTH } from '../../../shared/links';
import { findByName } from '../../domain/categories/categories';
import type { PickedDay } from '../../domain/days/days';
import { urgeFormSchema, type UrgeFields, type UrgeValues } from '../../domain/urges/urgeForm';
import type { DecidedUrge, UrgeDetails } from '../../domain/urges/urges';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import { useTypedWords } from '../../hooks/data/useTypedWords';
import { t } from '../../i18n';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { LengthField } from '../forms/LengthField';
import { PriceField } from '../forms/PriceField';
import { tooLongText } from '../forms/tooLongText';
import { DAY_REFUSALS, DecisionDayField } from '../purchase/DecisionDayField';
import { CategoryChoice } from './CategoryChoice';
import { ReadyTime } from './ReadyTime';
import { UrgeNameField } from './UrgeNameField';

type FormProps = ComponentProps<typeof Form<UrgeFields, UrgeValues>>;

interface Props extends Pick<FormProps, 'title' | 'hasUnsavedText' | 'onDiscard'> {
  initial: UrgeFields;
  /** When the wait began, for an urge that is already parked. */
  parkedAt?: number;
  /** False once the wait is over. */
  hasLength: boolean;
  /** Its day can be corrected. */
  decided?: DecidedUrge;
  save(details: UrgeDetails, picked?: PickedDay): Promise<unknown>;
  /** Drawn above the fields, inside the form. */
  children?: ReactNode;
}

export function UrgeForm({
  parkedAt,
  hasLength,
  decided,
  save,
  children,
  ...form
}: Props): ReactElement {
  const { categories, recordsStore } = useApp();
  const formats = useFormats();
  const format = usePriceFormat();
  const words = useTypedWords();
  const schema = useMemo(() => urgeFormSchema(format, words), [format, words]);
  const isNew = parkedAt === undefined;
  // A form that arrives filled needs no keyboard.
  const { name, price } = form.initial;
  const needsPrice = name !== '' && price.text === '' && price.offered.length === 0;

  async function saveWithCategory({
    starter,
    day,
    timeOfDay = null,
    ...details
  }: UrgeValues): Promise<unknown> {
    const category =
      starter &&
      (findByName(recordsStore.getState().categories, starter.name) ??
        (await categories.add(starter)));
    return save(
      { ...details, categoryId: category?.id ?? details.categoryId },
      day === undefined ? undefined : { day, timeOfDay }
    );
  }

  return (
    <Form
      {...form}
      schema={schema}
      save={saveWithCategory}
      refusalFields={DAY_REFUSALS}
      summary={hasLength && <ReadyTime parkedAt={parkedAt} />}>
      <View className="-mt-sm gap-[12px]">
        {children}
        <UrgeNameField autoFocus={isNew ? name === '' : !decided} offersEarlier={isNew} />
        <PriceField autoFocus={needsPrice} />
        <CategoryChoice />
        {decided && (
          <Controller<UrgeFields, 'categoryId'>
            name="categoryId"
            render={({ field }) => (
              <DecisionDayField urge={decided} decision={decided.status} categoryId={field.value} />
            )}
          />
        )}
        {hasLength && (
          <Controller<UrgeFields, 'coolHours'>
            name="coolHours"
            render={({ field }) => <LengthField value={field.value} onChange={field.onChange} />}
          />
        )}
        <FormTextField
          name="link"
          label={t('park.link')}
          optional
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={t('park.linkPlaceholder')}
          explain={(problem) =>
            problem === 'tooLong'
              ? t('fieldProblem.tooLong', { limit: formats.number(MAX_LINK_LENGTH) })
              : t('fieldProblem.notALink')
          }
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
      </View>
    </Form>
  );
}
