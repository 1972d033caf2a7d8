import type { ReactElement } from 'react';

import { BackupOnHome } from '../backup/BackupOnHome';
import { DamageNotice } from './DamageNotice';

export function HomeNotices(): ReactElement {
  return (
    <>
      <DamageNotice />
      <BackupOnHome />
    </>
  );
}
