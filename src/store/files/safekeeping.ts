import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../services/device/clock';
import type { Installation } from '../../services/files/installation';
import type { Records } from '../../services/storage/records';

const DOCUMENT = 'safekeeping';

interface Saved {
  lastCopyAt: number | null;
  /** The user has answered the notice that the browser may erase the data. */
  wasTold: boolean;
}

export interface SafekeepingState extends Saved {
  mayBeEvicted: boolean;
}

/** How safe the records are on a device that has no backup. */
export interface Safekeeping {
  store: StoreApi<SafekeepingState>;
  /** Asks the browser again. */
  refresh(): Promise<void>;
  noteCopySaved(): Promise<void>;
  dismissNotice(): Promise<void>;
  /** Resolves to false where the browser has no prompt, and the user must install it by hand. */
  install(): Promise<boolean>;
}

export function createSafekeeping(
  records: Records,
  installation: Installation,
  clock: Clock
): Safekeeping {
  const savedIn = (stored: unknown): Saved => ({
    lastCopyAt: null,
    wasTold: false,
    ...Object(stored),
  });
  const store = createStore<SafekeepingState>(() => ({
    ...savedIn(undefined),
    mayBeEvicted: false,
  }));
  records.subscribe(() => store.setState(savedIn(records.readDocument(DOCUMENT))));

  const save = (changes: Partial<Saved>): Promise<void> =>
    records.updateDocument(DOCUMENT, (stored) => ({ ...savedIn(stored), ...changes }));
  const refresh = async (): Promise<void> =>
    store.setState({ mayBeEvicted: await installation.mayBeEvicted() });

  return {
    store,
    refresh,
    // A full device is a good time to save a copy, and failing to note it does not undo it.
    noteCopySaved: () => save({ lastCopyAt: clock.now(), wasTold: true }).catch(() => undefined),
    dismissNotice: () => save({ wasTold: true }),
    install: () => installation.prompt().finally(refresh),
  };
}
