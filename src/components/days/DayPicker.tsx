import { useState, type ReactElement } from 'react';

import { MAX_DAYS_AGO } from '../../domain/categories/readDays';
import { firstMomentOf, shiftDay, type Day } from '../../domain/days/days';
import { useFormats } from '../../hooks/data/useApp';
import { useToday } from '../../hooks/time/useToday';
import { Card } from '../ui/Card';
import { DayCell } from './DayCell';
import { MonthGrid, monthOfDay } from './MonthGrid';

interface Props {
  value: Day;
  /** The earliest day on offer. The latest is today. */
  first?: Day;
  onChange(day: Day): void;
}

export function DayPicker({ value, first, onChange }: Props): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const earliest = first ?? shiftDay(today, -MAX_DAYS_AGO);
  const [month, setMonth] = useState(monthOfDay(value));
  return (
    <Card flush className="pb-xs">
      <MonthGrid
        month={month}
        first={earliest}
        last={today}
        onMonth={setMonth}
        renderDay={(day) => {
          const disabled = day < earliest || day > today;
          return (
            <DayCell
              day={day}
              spokenLabel={formats.time(firstMomentOf(day), 'date')}
              look={(day === value && 'filled') || (disabled && 'faint') || 'plain'}
              isToday={day === today}
              isPicked={day === value}
              disabled={disabled}
              onPick={onChange}
            />
          );
        }}
      />
    </Card>
  );
}
