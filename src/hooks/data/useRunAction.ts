import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { MAX_RECORDS } from '../../../shared/limits';
import { Refusal, type RefusalReason } from '../../domain/refusal';
import { t } from '../../i18n';
import { useScreenProblem } from './useScreenProblem';

/** Needing Pro opens its screen. Every other reason has a message. */
export type WordedRefusal = Exclude<RefusalReason, 'needsPro'>;

export const refusalText = (reason: WordedRefusal): string =>
  t(`refusal.${reason}`, { limit: MAX_RECORDS });

/** `showElsewhere` may show a refusal itself, and answers whether it did. */
type RunAction = (
  action: Promise<unknown>,
  showElsewhere?: (reason: WordedRefusal) => boolean
) => Promise<boolean>;

/** Waits for an action and resolves to whether it worked. If it did not, the user is told why. */
export function useRunAction(): RunAction {
  const { show } = useScreenProblem();
  const navigation = useNavigation();
  return useCallback(
    async (action, showElsewhere) => {
      try {
        await action;
        show(null);
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) show(t('refusal.unexpected'));
        else if (error.reason === 'needsPro') navigation.navigate('Pro');
        else if (!showElsewhere?.(error.reason)) show(refusalText(error.reason));
        return false;
      }
    },
    [show, navigation]
  );
}
