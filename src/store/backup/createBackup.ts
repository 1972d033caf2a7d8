import { createStore } from 'zustand/vanilla';

import { changedFields } from '../../domain/revisions';
import type { Activity } from '../../services/sync/backupLink';
import { isBackingUp } from '../../services/sync/savedBackupState';
import { eraseDevice } from '../../services/sync/wipe/eraseDevice';
import { createBackupStorage } from '../../services/sync/backupStorage';
import { withoutNotice } from '../../services/sync/notices';
import { NO_ACTIVITY, backupStateOf } from './backupState';
import { createLazyEngine } from './lazyEngine';
import { indexMarks } from './markIndex';
import type { Backup, BackupNeeds, BackupState, SignInOutcome, SignInPurpose } from './types';

const isSameJson = (left: unknown, right: unknown): boolean =>
  left === right || JSON.stringify(left) === JSON.stringify(right);

/** The part of backup that every launch loads. Whatever needs the network is in the engine. */
export function createBackup(needs: BackupNeeds): Backup {
  const { records, pro, clock, onResume, firstSettings, newId, act, loadLink } = needs;
  const marks = indexMarks(records);
  const backupStorage = createBackupStorage(needs);
  const mayBackUp = (): boolean => pro.allows({ to: 'backUp' });

  let activity = NO_ACTIVITY;
  const stateNow = (): BackupState =>
    backupStateOf(backupStorage.read(), activity, { records, marks, mayBackUp: mayBackUp() });
  const store = createStore<BackupState>(stateNow);

  function report(changes: Partial<Activity> = {}): void {
    activity = { ...activity, ...changes };
    // Only what differs, so that a screen redraws only for what it reads.
    const changed = changedFields(stateNow(), store.getState(), isSameJson);
    if (Object.keys(changed).length > 0) store.setState(changed);
  }

  const engineNeeds = {
    records,
    backupStorage,
    clock,
    firstSettings,
    newId,
    act,
    mayBackUp,
    report,
  };
  const lazy = createLazyEngine(loadLink, engineNeeds);
  const sync = (): void => void lazy.ifNeeded((engine) => engine.sync());

  function restart(): void {
    report(NO_ACTIVITY);
    void lazy.ifNeeded((engine) => engine.restart());
  }

  /** Following the saved state is what makes a sign-out or wipe in another tab hold here. */
  function followRecords(): () => void {
    let { generation } = backupStorage.read();
    return records.subscribe((changedIds) => {
      const saved = backupStorage.read();
      if (saved.generation !== generation) {
        generation = saved.generation;
        return restart();
      }
      report();
      if (isBackingUp(saved) && changedIds.some((id) => records.queuedIds().has(id))) {
        void lazy.ifNeeded((engine) => engine.syncSoon());
      }
    });
  }

  /** The iOS keychain outlives an uninstall, and a new install must start signed out. */
  async function dropOrphanedTokens(): Promise<void> {
    if (!backupStorage.isBlank() || (await backupStorage.tokens.all()).length === 0) return;
    await backupStorage.hold(() =>
      backupStorage.isBlank() ? backupStorage.tokens.clear() : undefined
    );
  }

  async function signIn(purpose: SignInPurpose): Promise<SignInOutcome> {
    if (purpose === 'backUp' && !mayBackUp()) return 'needsPro';
    const popup = needs.openSignInPopup();
    if (typeof popup === 'string') return popup;
    try {
      return await (await lazy.load()).signIn(purpose, popup);
    } catch {
      return 'failed';
    } finally {
      popup?.close();
    }
  }

  return {
    store,
    signIn,
    start() {
      const stops = [followRecords(), pro.store.subscribe(restart), onResume(sync), lazy.stop];
      report(NO_ACTIVITY);
      // Nothing can use such a token, so one that cannot be dropped now waits for the next launch.
      dropOrphanedTokens().catch(() => undefined);
      sync();
      return () => stops.forEach((stop) => stop());
    },
    answerAccountQuestion: async (answer) => (await lazy.load()).answer(answer),
    signOut: () =>
      backupStorage.hold(async ({ account, generation }) => {
        if (account)
          await backupStorage.revise(() => ({ account: null, generation: generation + 1 }));
      }),
    syncNow: () =>
      lazy.ifNeeded(async (engine) => {
        await engine.beginBackingUp();
        await engine.sync();
      }),
    deleteAllData: () => eraseDevice(records, backupStorage, clock.now()),
    deleteAccount: () =>
      lazy.load().then(
        (engine) => engine.deleteAccount(),
        () => 'stillThere'
      ),
    dismissNotice: (kind) =>
      backupStorage.revise(({ notices }) => ({ notices: withoutNotice(notices, kind) })),
    putBack: async (id) => (await lazy.load()).putBack(id),
    dismissLostChange: async (id) => (await lazy.load()).dismissLostChange(id),
    answerAboutUnsent: async (answer) => (await lazy.load()).answerAboutUnsent(answer),
    answerAboutWipe: async (answer) => (await lazy.load()).answerAboutWipe(answer),
  };
}
