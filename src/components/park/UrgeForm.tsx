import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { findByName } from '../../domain/categories/categories';
import type { PickedDay } from '../../domain/days/days';
import { urgeFormSchema, type UrgeFields, type UrgeValues } from '../../domain/urges/urgeForm';
import type { DecidedUrge, UrgeDetails } from '../../domain/urges/urges';
import { useApp } from '../../hooks/data/useApp';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import { useTypedWords } from '../../hooks/data/useTypedWords';
import { Form } from '../forms/Form';
import { PriceField } from '../forms/PriceField';
import { DAY_REFUSALS, DecisionDayField } from '../purchase/DecisionDayField';
import { CategoryChoice } from './CategoryChoice';
import { LowerFields } from './LowerFields';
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
        <LowerFields hasLength={hasLength} />
      </View>
    </Form>
  );
}
