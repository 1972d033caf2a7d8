import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

import { Refusal, type RefusalReason } from '../domain/refusal';
import { t } from '../i18n';

export interface ScreenProblem {
  text: string | null;
  show(text: string | null): void;
}

export const ScreenProblemContext = createContext<ScreenProblem>({
  text: null,
  show: () => undefined,
});

/** Takes a refusal that belongs beside a field, instead of at the foot of the screen. */
export type RefusalHandlers = Partial<Record<RefusalReason, (message: string) => void>>;

export type Attempt = (action: Promise<unknown>, handlers?: RefusalHandlers) => Promise<boolean>;

/** Waits for an action and resolves to whether it worked. If it did not, the user is told why. */
export function useAttempt(): Attempt {
  const { show } = useContext(ScreenProblemContext);
  const navigation = useNavigation();
  return useCallback(
    async (action, handlers = {}) => {
      try {
        await action;
        show(null);
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) show(t('refusal.unexpected'));
        else if (error.reason === 'needsPro') navigation.navigate('Pro');
        else (handlers[error.reason] ?? show)(t(`refusal.${error.reason}`));
        return false;
      }
    },
    [show, navigation]
  );
}
