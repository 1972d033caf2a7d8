import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n';
import type { SignInOutcome, SignInPurpose } from '../../store/backup/types';
import { useApp } from './useApp';
import { useScreenProblem } from './useScreenProblem';
import { useWithPro } from './useWithPro';

export function useSignIn(): (purpose: SignInPurpose) => Promise<SignInOutcome> {
  const { backup } = useApp();
  const navigation = useNavigation();
  const { show } = useScreenProblem();
  const withPro = useWithPro();

  return async function signIn(purpose): Promise<SignInOutcome> {
    const outcome = await backup.signIn(purpose);
    const hasFailed =
      outcome === 'failed' || outcome === 'popupBlocked' || outcome === 'needsHttps';
    show(hasFailed ? t(`backup.signInProblem.${outcome}`) : null);
    if (outcome === 'needsPro') withPro({ to: 'backUp' }, () => void signIn(purpose));
    if (outcome === 'asking') navigation.navigate('Tabs', { screen: 'Settings' });
    return outcome;
  };
}
