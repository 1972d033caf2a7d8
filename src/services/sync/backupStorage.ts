import type { Settings } from '../../../shared/records';
import { createTokenVault, type TokenVault } from './account/tokenVault';
import type { Secrets } from '../device/secrets';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { EraseRequest, Records } from '../storage/records';
import { BLANK_STATE, type SavedBackupState } from './savedBackupState';

const DOCUMENT = 'backup';

type Revision = (saved: SavedBackupState) => Partial<SavedBackupState>;

/** Backup's saved state and tokens, shared by every tab. */
export interface BackupStorage {
  tokens: TokenVault;
  /** As last heard. Inside `hold`, as stored. */
  read(): SavedBackupState;
  /** True until the first sign-in on this install. */
  isBlank(): boolean;
  /** Rejects if the change is not saved. */
  revise(revision: Revision): Promise<void>;
  /** Erases records and replaces the state, as one step. Before any sign-in it stores no state. */
  erase(leaves: EraseRequest['leaves'], saved: SavedBackupState): Promise<void>;
  /** Runs `work` while no tab can change generation. It must never wait for the network. */
  hold<Result>(work: (saved: SavedBackupState) => Promise<Result> | Result): Promise<Result>;
  /** Runs `work` while no other tab syncs. */
  syncAlone<Result>(work: () => Promise<Result>): Promise<Result>;
}

interface BackupStorageParts {
  records: Records;
  exclusive: KeyValueStore['exclusive'];
  secrets: Secrets;
  firstSettings: Settings;
}

/** False until the first sign-in on this install. */
export function hasUsedBackup(records: Pick<Records, 'readDocument'>): boolean {
  return records.readDocument(DOCUMENT) !== undefined;
}

export function readSavedState(records: Pick<Records, 'readDocument'>): SavedBackupState {
  return stateIn(records.readDocument(DOCUMENT));
}

function stateIn(stored: unknown): SavedBackupState {
  return { ...BLANK_STATE, ...(stored as Partial<SavedBackupState> | undefined) };
}

function revised(stored: unknown, revision: Revision): SavedBackupState {
  const saved = stateIn(stored);
  return { ...saved, ...revision(saved) };
}

export function createBackupStorage(parts: BackupStorageParts): BackupStorage {
  const { records, exclusive, secrets, firstSettings } = parts;
  const read = (): SavedBackupState => readSavedState(records);
  const isBlank = (): boolean => !hasUsedBackup(records);

  return {
    read,
    tokens: createTokenVault(secrets),
    isBlank,
    revise: (revision) => records.updateDocument(DOCUMENT, (stored) => revised(stored, revision)),
    erase: (leaves, saved) =>
      records.erase({
        leaves,
        settings: firstSettings,
        documents: isBlank() && !saved.account ? {} : { [DOCUMENT]: saved },
      }),
    hold: (work) =>
      exclusive('backup-notes', async () => {
        // An update that changes nothing rereads the document and writes nothing.
        await records.updateDocument(DOCUMENT, (stored) => stored);
        return work(read());
      }),
    syncAlone: (work) => exclusive('backup-sync', work),
  };
}
