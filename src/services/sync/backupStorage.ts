import type { Settings } from '../../../shared/records';
import { createTokenVault, type TokenVault } from './account/tokenVault';
import type { Secrets } from '../device/secrets';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { EraseRequest, Records } from '../storage/records';
import { BLANK_NOTES, type BackupNotes } from './savedBackupState';

const DOCUMENT = 'backup';

type Revision = (notes: BackupNotes) => Partial<BackupNotes>;

/** Backup's notes and tokens, shared by every tab. */
export interface Notebook {
  tokens: TokenVault;
  /** As last heard. Inside `hold`, as stored. */
  read(): BackupNotes;
  /** True until the first sign-in on this install. */
  isBlank(): boolean;
  /** Rejects if the change is not saved. */
  revise(revision: Revision): Promise<void>;
  /** Erases records and replaces the notes, as one step. Blank notes stay blank. */
  erase(terms: Pick<EraseRequest, 'at' | 'leaves'>, notes: BackupNotes): Promise<void>;
  /** Runs `work` while no tab can change era. It must never wait for the network. */
  hold<Result>(work: (notes: BackupNotes) => Promise<Result> | Result): Promise<Result>;
  /** Runs `work` while no other tab syncs. */
  syncAlone(work: () => Promise<void>): Promise<void>;
}

interface NotebookParts {
  records: Records;
  exclusive: KeyValueStore['exclusive'];
  secrets: Secrets;
  firstSettings: Settings;
}

function notesIn(stored: unknown): BackupNotes {
  return { ...BLANK_NOTES, ...(stored as Partial<BackupNotes> | undefined) };
}

function revised(stored: unknown, revision: Revision): BackupNotes {
  const notes = notesIn(stored);
  return { ...notes, ...revision(notes) };
}

export function createNotebook(parts: NotebookParts): Notebook {
  const { records, exclusive, secrets, firstSettings } = parts;
  const read = (): BackupNotes => notesIn(records.readDocument(DOCUMENT));
  const isBlank = (): boolean => records.readDocument(DOCUMENT) === undefined;

  return {
    read,
    tokens: createTokenVault(secrets),
    isBlank,
    revise: (revision) => records.updateDocument(DOCUMENT, (stored) => revised(stored, revision)),
    erase: (terms, notes) =>
      records.erase({
        ...terms,
        settings: firstSettings,
        documents: isBlank() ? {} : { [DOCUMENT]: notes },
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
