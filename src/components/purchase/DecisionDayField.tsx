import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Urge } from '../../../shared/records';
import { toIso } from '../../../shared/time';
import type { CategoryGroup } from '../../domain/categories/categories';
import { previewPurchase, type PurchasePreview } from '../../domain/categories/purchasePreview';
import { pickedDayIn, type DayFields } from '../../domain/days/dayFields';
import { Refusal } from '../../domain/refusal';
import { decidedAtFor, firstDayFor } from '../../domain/urges/purchases';
import { firstParkedAt, type Decision } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { useCategoryUrges } from '../../hooks/data/useCategoryUrges';
import { useTypedWords } from '../../hooks/data/useTypedWords';
import { useNow } from '../../hooks/time/useNow';
import { t } from '../../i18n';
import { DayField } from '../days/DayField';

/** The field shows these as they arise, so the form need not show them again. */
export const DAY_REFUSALS = { boughtBeforeParked: 'day', inFuture: 'day' } as const;

function effectText({ effect, before, after }: PurchasePreview, { name }: CategoryGroup): string {
  const streak = t(`purchase.${effect}`, { category: name, count: after.days });
  if (after.bestDays === before.bestDays) return streak;
  return `${streak} ${t('purchase.bestChanges', { from: before.bestDays, count: after.bestDays })}`;
}

interface Props {
  /** Left out for something that was never parked. */
  urge?: Urge;
  decision: Decision;
  categoryId: string | null;
}

/** The day of a purchase or of a letting go, with what saving it will do to the streak. */
export function DecisionDayField({ urge, decision, categoryId }: Props): ReactElement {
  const formats = useFormats();
  const [day, timeOfDay] = useWatch<DayFields, ['day', 'timeOfDay']>({
    name: ['day', 'timeOfDay'],
  });
  const picked = pickedDayIn({ day, timeOfDay }, useTypedWords());
  const category = useCategory(decision === 'bought' ? categoryId : null);
  const { purchaseTimes } = useCategoryUrges(category);
  const moved =
    urge?.categoryId && category?.memberIds.includes(urge.categoryId) ? urge : undefined;

  function timeAt(now: number): number | Refusal | undefined {
    try {
      return picked ? decidedAtFor(urge, decision, picked, now) : undefined;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  const error = useNow((now) => {
    const refusal = timeAt(now);
    if (!(refusal instanceof Refusal)) return undefined;
    return urge && refusal.reason === 'boughtBeforeParked'
      ? t('purchase.beforeParking', { date: formats.time(firstParkedAt(urge), 'date') })
      : t('refusal.inFuture');
  });
  const hint = useNow((now) => {
    const time = timeAt(now);
    if (typeof time !== 'number') return undefined;
    const isUnchanged = moved?.status === decision && moved.decidedAt === toIso(time);
    const lines = [
      picked?.timeOfDay !== null && formats.time(time, 'moment'),
      category &&
        !isUnchanged &&
        effectText(previewPurchase({ start: category, purchaseTimes }, time, now, moved), category),
    ];
    return lines.filter(Boolean).join('\n') || undefined;
  });

  return (
    <DayField
      label={t(decision === 'bought' ? 'purchase.when' : 'purchase.whenLetGo')}
      first={urge && firstDayFor(urge)}
      hint={hint}
      error={error}
    />
  );
}
