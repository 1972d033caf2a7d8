import type { ReactElement } from 'react';

import { useAllows, useBackup } from '../../hooks/data/useAppState';
import { useSignIn } from '../../hooks/data/useSignIn';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function SignInAgain(): ReactElement {
  const signIn = useSignIn();
  // Signed out, all that can be waiting is the deletion of a cloud copy.
  const isSignedOut = useBackup((state) => state.account === null);
  const purpose = useAllows({ to: 'backUp' }) && !isSignedOut ? 'backUp' : 'delete';
  return (
    <Banner text={t(purpose === 'backUp' ? 'backup.signInAgain' : 'backup.signInToDelete')}>
      <Button kind="secondary" label={t('backup.signIn')} onPress={() => void signIn(purpose)} />
    </Banner>
  );
}
