import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { DayFields } from '../../domain/days/dayFields';
import { firstMomentOf, shiftDay, type Day } from '../../domain/days/days';
import { useFormats } from '../../hooks/data/useApp';
import { useToday } from '../../hooks/time/useToday';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field, type FieldProps } from '../ui/Field';
import { Pill } from '../ui/Pill';
import { DayPicker } from './DayPicker';
import { TimeOfDayField } from './TimeOfDayField';

interface Props extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  /** The earliest day that the calendar offers. */
  first?: Day;
}

/** Today or yesterday in a tap, and the calendar for the rest. It fills a form's `DayFields`. */
export function DayField({ first, ...words }: Props): ReactElement {
  const formats = useFormats();
  const { value, onChange } = useController<DayFields, 'day'>({ name: 'day' }).field;
  const [hasCalendar, setHasCalendar] = useState(false);
  const today = useToday();
  const yesterday = shiftDay(today, -1);
  const isEarlier = value < yesterday;

  function pickRecent(day: Day): void {
    setHasCalendar(false);
    onChange(day);
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    setHasCalendar(true);
    if (!isEarlier) onChange(shiftDay(yesterday, -1));
  }

  return (
    <View className="gap-sm">
      <Field {...words}>
        <ChoiceGroup label={words.label}>
          <Pill
            label={t('day.today')}
            selected={value === today}
            onPress={() => pickRecent(today)}
          />
          <Pill
            label={t('day.yesterday')}
            selected={value === yesterday}
            onPress={() => pickRecent(yesterday)}
          />
          {(isEarlier || first === undefined || first < yesterday) && (
            <Pill
              label={isEarlier ? formats.time(firstMomentOf(value), 'day') : t('day.earlier')}
              selected={isEarlier}
              onPress={openCalendar}
            />
          )}
        </ChoiceGroup>
        {hasCalendar && <DayPicker value={value} first={first} onChange={onChange} />}
      </Field>
      <TimeOfDayField />
    </View>
  );
}
