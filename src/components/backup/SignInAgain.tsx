import type { ReactElement } from 'react';

import { useAllows } from '../../hooks/useAppState';
import { useSignIn } from '../../hooks/useSignIn';
import { t } from '../../i18n';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function SignInAgain(): ReactElement {
  const signIn = useSignIn();
  const purpose = useAllows({ to: 'backUp' }) ? 'backUp' : 'delete';
  return (
    <Banner text={t('backup.signInAgain')}>
      <Button kind="secondary" label={t('backup.signIn')} onPress={() => void signIn(purpose)} />
    </Banner>
  );
}
