import { toMillis } from '../../../shared/time';
import { priceOf } from '../../domain/money/amounts';
import { wasNeverParked } from '../../domain/urges/purchases';
import { t } from '../../i18n';
import type { RecentDecision } from '../../store/feedback/decisions';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { useStreak } from '../../hooks/data/useStreak';

export interface OutcomeWords {
  headline: string;
  reward: string | null;
  detail: string;
}

export function useOutcomeWords({ urge, xpGained, levelReached }: RecentDecision): OutcomeWords {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const streak = useStreak(category);
  const { name } = urge;

  if (urge.status === 'kept') {
    const levelUp = levelReached === null ? [] : [t('outcome.levelUp', { level: levelReached })];
    return {
      headline: t('outcome.kept', { amount: formats.money(priceOf(urge)) }),
      reward: [t('outcome.xp', { xp: xpGained }), ...levelUp].join(' · '),
      detail: category
        ? t('outcome.streakCarriesOn', { category: category.name, count: streak?.days ?? 0 })
        : t('outcome.letGo', { name }),
    };
  }

  const beganRun =
    category && urge.decidedAt !== null && streak?.since === toMillis(urge.decidedAt);
  const withoutRun = t(wasNeverParked(urge) ? 'outcome.noted' : 'outcome.thoughtItOver', { name });
  return {
    headline: t(wasNeverParked(urge) ? 'outcome.recorded' : 'outcome.bought'),
    reward: null,
    detail: beganRun ? t('outcome.newRun', { category: category.name }) : withoutRun,
  };
}
