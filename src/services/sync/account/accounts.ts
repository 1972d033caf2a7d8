import type { AccountAnswer, Engine, EngineNeeds, SignInOutcome } from '../backupLink';
import { isContent, isTombstone, isUnsent } from '../marks';
import { lostOnLeaving } from '../notices';
import {
  isBackingUp,
  isOwner,
  wipeFor,
  withoutOwner,
  withRepairDue,
  withWipeChanged,
  type Account,
  type SavedBackupState,
  type SignInPurpose,
} from '../savedBackupState';
import type { AuthCode, SyncApi } from '../transport/syncApi';
import { newDeviceId, upgradeIfDue } from '../upgrade';
import { countBothSides } from './counts';
import type { SignInPopup } from './signInPopup';

/** Shows the sign-in page. Resolves to null if the user closes it. */
export type Authorize = (popup: SignInPopup | null) => Promise<AuthCode | null>;

export type Accounts = Pick<Engine, 'signIn' | 'beginBackingUp' | 'answer'>;

interface SignIn {
  account: Account;
  token: string;
}

/** Each change here starts a new generation, and the first sync follows from that. */
export function createAccounts(api: SyncApi, authorize: Authorize, needs: EngineNeeds): Accounts {
  const { records, backupStorage, clock, newId, mayBackUp, report } = needs;
  let asking: SignIn | undefined;

  async function keepToken({ account: { userId }, token }: SignIn): Promise<void> {
    if (token === (await backupStorage.tokens.newestFor(userId))) return;
    // Whoever tapped it may have found the phone, and this sign-in must not carry it out for them.
    if (wipeFor(backupStorage.read(), userId)) {
      await backupStorage.revise((saved) =>
        withWipeChanged(saved, userId, { needsConfirming: true })
      );
    }
    await backupStorage.tokens.add({ userId, token });
  }

  function signedIn(account: Account, purpose: SignInPurpose): Partial<SavedBackupState> {
    const generation = backupStorage.read().generation + 1;
    return { generation, account, purpose, deviceId: newDeviceId(newId) };
  }

  function joined(account: Account): SavedBackupState {
    const state = { ...withoutOwner(backupStorage.read()), ...signedIn(account, 'backUp') };
    return { ...state, owner: account, repair: 'join', restoring: true, queuedSince: clock.now() };
  }

  function addDataTo(account: Account): Promise<void> {
    if (isOwner(backupStorage.read(), account.userId)) {
      return backupStorage.revise((saved) => ({
        ...signedIn(account, 'backUp'),
        ...withRepairDue(saved),
      }));
    }
    const lostEarlier = lostOnLeaving(records, backupStorage.read().lostEarlier);
    const state = { ...joined(account), lostEarlier };
    // Deletions made elsewhere must never reach this account, which may hold the same ids.
    return records.all().some(isTombstone)
      ? backupStorage.erase('content', state)
      : backupStorage.revise(() => state);
  }

  async function holdCaughtUp<Result>(
    work: (saved: SavedBackupState) => Promise<Result>
  ): Promise<Result> {
    await records.whenLoaded();
    return needs.act(() =>
      backupStorage.hold(async () => {
        await records.catchUp();
        await upgradeIfDue(needs);
        return work(backupStorage.read());
      })
    );
  }

  /** An account with the owner's email can only have been made after the owner's was deleted. */
  function otherOwner({ owner }: SavedBackupState, account: Account): Account | null {
    if (!owner || owner.userId === account.userId || owner.email === account.email) return null;
    const isAtStake = records
      .all()
      .some((entry) => isContent(entry) || (isTombstone(entry) && isUnsent(entry)));
    return isAtStake ? owner : null;
  }

  async function enter(signIn: SignIn, purpose: SignInPurpose): Promise<SignInOutcome> {
    const { account, token } = signIn;
    const previous = await holdCaughtUp(async (saved) => {
      const isRenewal = isBackingUp(saved) && saved.account?.userId === account.userId;
      const backsUp = purpose === 'backUp' || isRenewal;
      const owner = backsUp ? otherOwner(saved, account) : null;
      if (owner) return owner;
      await keepToken(signIn);
      if (backsUp) await addDataTo(account);
      else await backupStorage.revise(() => signedIn(account, purpose));
      return null;
    });
    if (!previous) return 'signedIn';

    const counts = await countBothSides({ api, records }, { token });
    asking = signIn;
    report({ accountQuestion: { ...counts, email: account.email, previousEmail: previous.email } });
    return 'asking';
  }

  async function answer(choice: AccountAnswer): Promise<void> {
    const signIn = asking;
    if (!signIn) return;
    asking = undefined;
    report({ accountQuestion: null });
    await holdCaughtUp(async () => {
      // Kept after a cancel too, so that it is revoked like any other spent token.
      await keepToken(signIn);
      if (choice === 'add') await addDataTo(signIn.account);
      if (choice === 'replace') {
        await backupStorage.erase('nothing', joined(signIn.account));
      }
    });
  }

  return {
    answer,
    async signIn(purpose, popup) {
      try {
        const code = await authorize(popup);
        if (!code) return 'cancelled';
        const { user_id: userId, email, access_token: token } = await api.exchangeCode(code);
        await answer('cancel');
        return await enter({ account: { userId, email }, token }, purpose);
      } catch {
        return 'failed';
      }
    },
    async beginBackingUp() {
      const { account, purpose } = backupStorage.read();
      if (!account || purpose !== 'delete' || !mayBackUp() || asking) return;
      const token = await backupStorage.tokens.newestFor(account.userId);
      // If the question's counts cannot be fetched, the sync that follows says why.
      if (token) await enter({ account, token }, 'backUp').catch(() => undefined);
    },
  };
}
