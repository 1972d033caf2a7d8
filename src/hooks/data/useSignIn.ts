import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { t } from '../../i18n';
import type { SignInOutcome, SignInPurpose } from '../../store/backup/types';
import { useApp } from './useApp';
import { useScreenProblem } from './useScreenProblem';

export function useSignIn(): (purpose: SignInPurpose) => Promise<SignInOutcome> {
  const { backup } = useApp();
  const navigation = useNavigation();
  const { show } = useScreenProblem();

  useEffect(() => void backup.prepare(), [backup]);

  return async (purpose) => {
    const outcome = await backup.signIn(purpose);
    show(outcome === 'failed' ? t('backup.signInFailed') : null);
    if (outcome === 'needsPro') navigation.navigate('Pro');
    if (outcome === 'asking') navigation.navigate('Tabs', { screen: 'Settings' });
    return outcome;
  };
}
