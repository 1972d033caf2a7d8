import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import {
  startFor,
  type CategoryFields,
  type CategorySchemas,
  type OpenedStart,
} from '../../domain/categories/categoryForm';
import { spanBetween } from '../../domain/categories/streaks';
import { dayOf } from '../../domain/days/days';
import { useApp } from '../../hooks/data/useApp';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { DayPicker } from '../days/DayPicker';
import { TimeOfDayField } from '../days/TimeOfDayField';
import { DaysField } from '../forms/DaysField';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';

export interface StartFieldProps {
  /** Left out for a new category. */
  opened?: OpenedStart;
  /** Says what saving this start would do. */
  describeStart(start: number, now: number, fields: CategoryFields): string;
}

/** A category's start, as a number of days or as a date on the calendar. */
export function StartField({
  schema,
  opened,
  describeStart,
}: StartFieldProps & { schema: CategorySchemas['start'] }): ReactElement {
  const { clock } = useApp();
  const { setValue, control } = useFormContext<CategoryFields>();
  const fields = useWatch({ control, compute: (all: CategoryFields) => all });
  const { data: values } = schema.safeParse(fields);
  const isByDate = fields.day !== '';
  const startAt = (now: number): number =>
    values ? startFor(values, now, opened) : (opened?.cleanSince ?? now);
  const hint = useNow((now) => values && describeStart(startAt(now), now, fields));
  const isInFuture = useNow((now) => startAt(now) > Math.max(now, opened?.cleanSince ?? now));

  function switchWay(): void {
    const now = clock.now();
    const start = startAt(now);
    Keyboard.dismiss();
    setValue('daysClean', String(spanBetween(start, now).days), { shouldValidate: true });
    setValue('day', isByDate ? '' : dayOf(start));
    setValue('timeOfDay', '', { shouldValidate: true });
  }

  return (
    <View>
      {isByDate ? (
        <Field
          label={t('categoryForm.startDate')}
          hint={hint}
          error={isInFuture ? t('refusal.inFuture') : undefined}>
          <DayPicker
            value={fields.day}
            onChange={(day) => setValue('day', day, { shouldDirty: true })}
          />
        </Field>
      ) : (
        <DaysField
          name="daysClean"
          label={t(opened ? 'categoryForm.startedDaysAgo' : 'categoryForm.daysClean')}
          optional={!opened}
          selectTextOnFocus
          hint={hint}
        />
      )}
      <View className="flex-row flex-wrap gap-x-md">
        <Button
          kind="link"
          className="-ml-sm"
          label={t(isByDate ? 'categoryForm.typeDays' : 'categoryForm.pickDate')}
          onPress={switchWay}
        />
        {isByDate && <TimeOfDayField />}
      </View>
    </View>
  );
}
