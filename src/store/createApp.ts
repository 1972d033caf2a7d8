import { Mutex } from 'async-mutex';

import type { Currency } from '../../shared/currencies';
import { SETTINGS_ID } from '../../shared/records';
import { untouchedSettings } from '../domain/settings';
import type { OnResume } from '../services/device/appResume';
import type { Billing } from '../services/billing/billing';
import type { Clock } from '../services/device/clock';
import type { Installation } from '../services/files/installation';
import type { Haptics } from '../services/device/haptics';
import type { Notifier } from '../services/reminders/notifier';
import type { Secrets } from '../services/device/secrets';
import type { KeyValueStore } from '../services/storage/keyValueStore';
import type { Records } from '../services/storage/records';
import { StoredRecords } from '../services/storage/storedRecords';
import type { OpenSignInPopup } from '../services/sync/account/signInPopup';
import type { BackupLink } from '../services/sync/backupLink';
import { readSavedState } from '../services/sync/backupStorage';
import { trackChange } from '../services/sync/trackChange';
import type { ActionContext } from './actions/actionContext';
import { createBackup } from './backup/createBackup';
import type { Backup } from './backup/types';
import { createCategoryActions, type CategoryActions } from './actions/categoryActions';
import { createLastAction, type LastAction } from './feedback/lastAction';
import { createFiles, type FileParts, type Files } from './files/createFiles';
import { createSafekeeping, type Safekeeping } from './files/safekeeping';
import { createRecordsStore, type RecordsStore } from './records/recordsStore';
import type { Locale } from './locale';
import { createParkDraft, type ParkDraft } from './parkDraft';
import { createPro, type Pro } from './pro';
import { createReminders, type Reminders } from './reminders/reminders';
import { followReminderTaps, type OnReminderTap } from './reminders/reminderTaps';
import { summarizeTotals } from './records/totalsSummary';
import { retryUnsaved } from './records/retryUnsaved';
import { createChangeSettings, type ChangeSettings } from './actions/settingsActions';
import { createTicker, type Ticker } from './ticker';
import { createUrgeActions, type UrgeActions } from './actions/urgeActions';

/** Everything that differs between a phone, a browser and a test. */
export interface AppParts extends FileParts {
  locale: Locale;
  storage: KeyValueStore;
  secrets: Secrets;
  billing: Billing;
  notifier: Notifier;
  installation: Installation;
  haptics: Haptics;
  clock: Clock;
  onResume: OnResume;
  regionCurrency: Currency;
  newId(): string;
  loadBackupLink(): Promise<BackupLink>;
  openSignInPopup: OpenSignInPopup;
  openAccountPage(): Promise<void>;
}

export interface App {
  locale: Locale;
  clock: Clock;
  ticker: Ticker;
  records: Records;
  recordsStore: RecordsStore;
  pro: Pro;
  urges: UrgeActions;
  parkDraft: ParkDraft;
  lastAction: LastAction;
  categories: CategoryActions;
  changeSettings: ChangeSettings;
  reminders: Reminders;
  onReminderTap: OnReminderTap;
  backup: Backup;
  openAccountPage(): Promise<void>;
  files: Files;
  safekeeping: Safekeeping;
  deleteAllData(): Promise<void>;
  /** Opens the records and starts what follows them. Call it again to retry a failed opening. */
  start(): Promise<void>;
  stop(): void;
}

export function createApp(parts: AppParts): App {
  const { locale, storage, secrets, notifier, files, haptics, clock, onResume, newId } = parts;
  const firstSettings = untouchedSettings(parts.regionCurrency);
  const records: Records = new StoredRecords(
    storage,
    () => {
      const author = { deviceId: readSavedState(records).deviceId, now: clock.now() };
      return (next, held) => trackChange(next, held, author);
    },
    summarizeTotals
  );
  const ticker = createTicker(clock);
  // Ahead of the records store's listener, so that a new record is never drawn against an older time.
  records.subscribe((changedIds) => changedIds.length > 0 && ticker.tick());
  const recordsStore = createRecordsStore(records, firstSettings);
  const pro = createPro(parts.billing);
  const reminders = createReminders(notifier, recordsStore, ticker, clock);
  const oneAtATime = new Mutex();
  const act: ActionContext['act'] = (action) => oneAtATime.runExclusive(() => action(clock.now()));
  const backup = createBackup({
    records,
    exclusive: storage.exclusive,
    secrets,
    pro,
    clock,
    onResume,
    firstSettings,
    newId,
    act,
    openSignInPopup: parts.openSignInPopup,
    loadLink: parts.loadBackupLink,
  });

  const lastAction = createLastAction(recordsStore, haptics, clock);
  const context: ActionContext = { records, recordsStore, pro, lastAction, newId, act };
  const urges = createUrgeActions(context);

  const safekeeping = createSafekeeping(records, parts.installation, clock);

  let running: (() => void)[] = [];

  function stop(): void {
    for (const stopPart of running) stopPart();
    running = [];
    records.close();
  }

  async function start(): Promise<void> {
    stop();
    await Promise.all([locale.load(), pro.refresh(), records.open()]);
    if (records.status().phase !== 'open' || running.length > 0) return;
    void safekeeping.refresh();
    running = [
      ticker.start(),
      locale.start(),
      locale.store.subscribe((now, before) => {
        if (now.formats !== before.formats) void reminders.reword();
      }),
      reminders.start(),
      backup.start(),
      retryUnsaved(records, onResume),
      storage.onOutsideChange(() => void pro.refresh()),
      onResume(() => {
        ticker.tick();
        void pro.refresh();
        void reminders.reconcile();
      }),
    ];
    // Stored now, so that a later change of region does not move the total to another currency.
    if (!records.get(SETTINGS_ID)) {
      await records.write([{ kind: 'settings', record: firstSettings, queued: true }]);
    }
  }

  return {
    locale,
    clock,
    ticker,
    records,
    recordsStore,
    pro,
    urges,
    parkDraft: createParkDraft(records, clock),
    lastAction,
    categories: createCategoryActions(context),
    changeSettings: createChangeSettings(context),
    reminders,
    onReminderTap: followReminderTaps(notifier, recordsStore, urges),
    backup,
    openAccountPage: parts.openAccountPage,
    files: createFiles(context, safekeeping, parts),
    safekeeping,
    deleteAllData: () =>
      act(async () => {
        lastAction.dismiss();
        // Copies go first, so that stopping midway never leaves them behind an empty app.
        await files.discard();
        await backup.deleteAllData();
      }),
    start,
    stop,
  };
}
