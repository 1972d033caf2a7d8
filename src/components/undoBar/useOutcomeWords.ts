import { toMillis } from '../../../shared/time';
import { priceOf } from '../../domain/money/amounts';
import { xpForKeeping } from '../../domain/progress/levels';
import { wasNeverParked } from '../../domain/urges/purchases';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { useStreak } from '../../hooks/data/useStreak';
import { t } from '../../i18n';
import type { Outcome } from '../../store/feedback/outcome';

export interface OutcomeWords {
  headline: string;
  reward?: string;
  detail?: string;
}

export function useOutcomeWords(outcome: Outcome): OutcomeWords {
  const formats = useFormats();
  const category = useCategory(outcome.kind === 'bought' ? outcome.urge.categoryId : null);
  const since = useStreak(category)?.since;
  if (outcome.kind === 'importUndone') return { headline: t('importing.undone') };
  if (outcome.kind === 'imported') {
    const count = outcome.urges;
    return {
      headline: count > 0 ? t('importing.done', { count }) : t('importing.doneWithoutUrges'),
    };
  }
  if (!('urge' in outcome))
    return { headline: t(`outcome.${outcome.kind}`, { name: outcome.name }) };

  const { urge } = outcome;
  const { name } = urge;
  switch (outcome.kind) {
    case 'kept': {
      const level = outcome.levelReached;
      const xp = xpForKeeping(urge);
      return {
        headline: t('outcome.kept', { amount: formats.money(priceOf(urge)) }),
        reward: level === null ? t('outcome.xp', { xp }) : t('outcome.xpAndLevel', { xp, level }),
        detail: t('outcome.letGo', { name }),
      };
    }
    case 'bought': {
      const beganRun = category && urge.decidedAt !== null && since === toMillis(urge.decidedAt);
      return {
        headline: t(wasNeverParked(urge) ? 'outcome.recorded' : 'outcome.bought', { name }),
        detail: beganRun ? t('outcome.newRun', { category: category.name }) : undefined,
      };
    }
    default:
      return {
        headline: t(`outcome.${outcome.kind}`, { name }),
        detail: t('outcome.onIceUntil', { time: formats.time(urge.endsAt, 'moment') }),
      };
  }
}
