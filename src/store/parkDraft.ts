import type { Clock } from '../services/device/clock';
import type { Records } from '../services/storage/records';
import { readDraft, writeDraft } from '../services/storage/storedDraft';

/** The unsaved Park form. It stays on this device, and goes with "Delete all data". */
export interface ParkDraft {
  /** As stored, so it needs checking. */
  read(): unknown;
  /** `null` erases it. */
  keep(fields: object | null): void;
}

export function createParkDraft(records: Records, clock: Clock): ParkDraft {
  /** The newest fields, for as long as they are not stored. */
  let latest: { fields: object | null } | undefined;

  // One write at a time and no timer: quick typing skips versions, and closing the app loses none.
  async function store(): Promise<void> {
    while (latest) {
      const written = latest;
      // The form still holds the text, and a full device is reported when it is saved.
      await writeDraft(records, written.fields, clock.now()).catch(() => undefined);
      if (latest === written) latest = undefined;
    }
  }

  const read = (): unknown => (latest ? latest.fields : readDraft(records));

  return {
    read,
    keep(fields) {
      if (JSON.stringify(fields) === JSON.stringify(read())) return;
      const isStoring = latest !== undefined;
      latest = { fields };
      if (!isStoring) void store();
    },
  };
}
