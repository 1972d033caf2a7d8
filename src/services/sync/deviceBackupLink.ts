import '../../config/zod';

import { readApiUrl } from '../../config/apiUrl';
import { authorizeInBrowser } from './account/authorizeInBrowser';
import type { BackupLink } from './backupLink';
import { startEngine, type Outside } from './engine/engine';
import { createHttpSyncApi } from './transport/httpSyncApi';
import { onReconnect } from './transport/onReconnect';

/** Throws in a phone build that was given no server address, so that sign-in fails at once. */
export function createDeviceBackupLink(): BackupLink {
  const apiUrl = readApiUrl();
  const outside: Outside = {
    api: createHttpSyncApi(apiUrl),
    authorize: (popup) => authorizeInBrowser(apiUrl, popup),
    onReconnect,
  };
  return { startEngine: (needs) => startEngine(outside, needs) };
}
