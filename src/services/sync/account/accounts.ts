import type { AccountAnswer, Engine, EngineNeeds, SignInOutcome } from '../backupLink';
import {
  BLANK_STATE,
  isBackingUp,
  isOwner,
  wipesApartFrom,
  type Account,
  type SavedBackupState,
  type SignInPurpose,
} from '../savedBackupState';
import { isContent } from '../engine/queue';
import { SignInRequired, type AuthCode, type SyncApi } from '../transport/syncApi';

/** Shows the sign-in page. Resolves to null if the user closes it. */
export type Authorize = () => Promise<AuthCode | null>;

export type Accounts = Pick<Engine, 'signIn' | 'beginBackingUp' | 'answer' | 'deleteAccount'>;

interface SignIn {
  account: Account;
  /** Absent when the device has this account's token already. */
  token?: string;
}

function belongsElsewhere(
  saved: SavedBackupState,
  account: Account
): saved is SavedBackupState & { owner: Account } {
  return saved.owner !== null && !isOwner(saved, account.userId);
}

function backingUpTo(account: Account, saved: SavedBackupState): SavedBackupState {
  const { generation, wipes, notices } = saved;
  const kept = isOwner(saved, account.userId)
    ? saved
    : { ...BLANK_STATE, wipes, notices, joining: true };
  return {
    ...kept,
    generation: generation + 1,
    account,
    owner: account,
    purpose: 'backUp',
    repair: 'queue',
  };
}

/** Each change here starts a new generation, and the first sync follows from that. */
export function createAccounts(api: SyncApi, authorize: Authorize, needs: EngineNeeds): Accounts {
  const { records, backupStorage, clock, mayBackUp, report } = needs;
  let asking: SignIn | undefined;

  async function keepToken({ account: { userId }, token }: SignIn): Promise<void> {
    if (token) await backupStorage.tokens.add({ userId, token });
  }

  /** Deletions made in one account must never reach another, which may hold the same ids. */
  function addDataTo(account: Account): Promise<void> {
    const saved = backupStorage.read();
    return belongsElsewhere(saved, account)
      ? backupStorage.erase({ at: clock.now(), leaves: 'content' }, backingUpTo(account, saved))
      : backupStorage.revise((latest) => backingUpTo(account, latest));
  }

  function replaceDataFrom(account: Account): Promise<void> {
    const joined = { ...backingUpTo(account, backupStorage.read()), notices: [] };
    return backupStorage.erase({ at: clock.now(), leaves: 'nothing' }, joined);
  }

  async function holdCaughtUp<Result>(
    work: (saved: SavedBackupState) => Promise<Result>
  ): Promise<Result> {
    await records.whenLoaded();
    return backupStorage.hold((saved) => records.catchUp().then(() => work(saved)));
  }

  function enter(signIn: SignIn, purpose: SignInPurpose): Promise<SignInOutcome> {
    const { account } = signIn;
    return holdCaughtUp(async (saved) => {
      const isRenewal = isBackingUp(saved) && saved.account?.userId === account.userId;
      const backsUp = purpose === 'backUp' || isRenewal;
      if (backsUp && belongsElsewhere(saved, account) && records.all().some(isContent)) {
        asking = signIn;
        report({ accountQuestion: { email: account.email, previousEmail: saved.owner.email } });
        return 'asking';
      }
      await keepToken(signIn);
      if (backsUp) await addDataTo(account);
      else
        await backupStorage.revise(({ generation }) => ({
          generation: generation + 1,
          account,
          purpose,
        }));
      return 'signedIn';
    });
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
      if (choice === 'replace') await replaceDataFrom(signIn.account);
    });
  }

  async function removeAccount(): Promise<void> {
    const userId = backupStorage.read().account?.userId;
    const token = userId && (await backupStorage.tokens.newestFor(userId));
    if (!userId || !token) throw new SignInRequired();
    await api.deleteAccount({ token });
    await backupStorage.hold(() =>
      backupStorage.revise((saved) => ({
        generation: saved.generation + 1,
        account: saved.account?.userId === userId ? null : saved.account,
        wipes: wipesApartFrom(saved, userId),
      }))
    );
  }

  return {
    answer,
    async signIn(purpose) {
      try {
        const code = await authorize();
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
      if (account && purpose === 'delete' && mayBackUp() && !asking) {
        await enter({ account }, 'backUp');
      }
    },
    deleteAccount: () =>
      removeAccount().then(
        () => 'deleted',
        (error) => (error instanceof SignInRequired ? 'needsSignIn' : 'failed')
      ),
  };
}
