import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import type { CategoryGroup } from '../../domain/categories/categories';
import type { PurchaseFields } from '../../domain/urges/purchaseForm';
import { isBeforeParking } from '../../domain/urges/purchases';
import { readDays } from '../../domain/categories/readDays';
import { daysBefore } from '../../domain/categories/streaks';
import { useFormats } from '../../hooks/data/useApp';
import { useNow } from '../../hooks/time/useNow';
import { useStreak } from '../../hooks/data/useStreak';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { Pill } from '../ui/Pill';
import { DaysField } from '../forms/DaysField';

const DAYS_AGO = { today: '0', yesterday: '1', earlier: '2' };
type Day = keyof typeof DAYS_AGO;

function useStreakEffect(category: CategoryGroup, days: number | null): string | undefined {
  const formats = useFormats();
  const since = useStreak(category)?.since;
  return useNow((now) => {
    if (days === null || since === undefined) return undefined;
    const boughtAt = daysBefore(now, days);
    const words = { category: category.name, date: formats.time(boughtAt, 'date') };
    if (boughtAt < toMillis(category.cleanSince)) return t('purchase.beforeStart', words);
    return t(boughtAt < since ? 'purchase.splitsRun' : 'purchase.newRun', words);
  });
}

interface Props {
  category: CategoryGroup;
  waiting: readonly Urge[];
}

export function PurchaseDayField({ category, waiting }: Props): ReactElement {
  const { field } = useController<PurchaseFields, 'daysAgo'>({ name: 'daysAgo' });
  const urgeId = useWatch<PurchaseFields, 'urgeId'>({ name: 'urgeId' });
  const urge = waiting.find(({ id }) => id === urgeId);
  const [day, setDay] = useState<Day>('today');
  const formats = useFormats();
  const days = readDays(field.value);
  const effect = useStreakEffect(category, days);
  const tooEarly = useNow((now) =>
    urge && days !== null && isBeforeParking(urge, daysBefore(now, days))
      ? t('purchase.beforeParking', { date: formats.time(urge.parkedAt, 'date') })
      : undefined
  );
  const isTyped = day === 'earlier';
  return (
    <View className="gap-md">
      <Field
        label={t('purchase.when')}
        hint={isTyped ? undefined : effect}
        error={isTyped ? undefined : tooEarly}>
        <ChoiceGroup label={t('purchase.when')}>
          {(Object.keys(DAYS_AGO) as Day[]).map((choice) => (
            <Pill
              key={choice}
              label={t(`purchase.${choice}`)}
              selected={choice === day}
              onPress={() => {
                setDay(choice);
                field.onChange(DAYS_AGO[choice]);
              }}
            />
          ))}
        </ChoiceGroup>
      </Field>
      {isTyped && (
        <DaysField
          name="daysAgo"
          label={t('purchase.daysAgo')}
          hint={effect}
          {...(tooEarly && { error: tooEarly })}
          autoFocus
          selectTextOnFocus
        />
      )}
    </View>
  );
}
