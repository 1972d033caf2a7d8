import type { ReactElement } from 'react';

import { useRunAction } from '../../hooks/data/useRunAction';
import { useDamageNotice } from './useDamageNotice';
import { t } from '../../i18n';
import { BackupOnHome } from '../backup/BackupOnHome';
import { Banner } from '../ui/Banner';

export function HomeNotices(): ReactElement {
  const runAction = useRunAction();
  const [hasDamage, acknowledgeDamage] = useDamageNotice();
  return (
    <>
      {hasDamage && (
        <Banner
          isError
          text={t('storage.damaged')}
          onDismiss={() => void runAction(acknowledgeDamage())}
        />
      )}
      <BackupOnHome />
    </>
  );
}
