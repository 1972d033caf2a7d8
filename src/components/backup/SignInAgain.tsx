import type { ReactElement } from 'react';

import { useAllows } from '../../hooks/data/useAppState';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import type { SignInPurpose } from '../../store/backup/types';
import { Button } from '../ui/Button';
import { BackupBanner } from './BackupBanner';

export function SignInButton({ purpose }: { purpose: SignInPurpose }): ReactElement {
  const signIn = useSignIn();
  return (
    <Button kind="secondary" label={t('backup.signIn')} onPress={() => void signIn(purpose)} />
  );
}

export function SignInAgain(): ReactElement {
  const purpose = useAllows({ to: 'backUp' }) ? 'backUp' : 'delete';
  return (
    <BackupBanner text={t(purpose === 'backUp' ? 'backup.signInAgain' : 'backup.signInToDelete')}>
      <SignInButton purpose={purpose} />
    </BackupBanner>
  );
}
