import type { AccountAnswer, Engine, EngineNeeds, SignInOutcome } from './backupLink';
import {
  BLANK_NOTES,
  isBackingUp,
  wipesApartFrom,
  type Account,
  type BackupNotes,
  type SignInPurpose,
} from './backupNotes';
import { isContent, wipesWithDeletions } from './queue';
import { SignInRequired, type AuthCode, type SyncApi } from './syncApi';

/** Shows the sign-in page. Resolves to null if the user closes it. */
export type Authorize = () => Promise<AuthCode | null>;

export type Accounts = Pick<Engine, 'signIn' | 'beginBackingUp' | 'answer' | 'deleteAccount'>;

interface Arrival {
  account: Account;
  /** Absent when the device has this account's token already. */
  token?: string;
}

/** Each change here starts a new era, and the first sync follows from that. */
export function createAccounts(api: SyncApi, authorize: Authorize, needs: EngineNeeds): Accounts {
  const { records, notebook, clock, mayBackUp, report } = needs;
  let asking: Arrival | undefined;

  async function keepToken({ account: { userId }, token }: Arrival): Promise<void> {
    if (token) await notebook.tokens.add({ userId, token });
  }

  function backingUpTo(account: Account, notes: BackupNotes): Partial<BackupNotes> {
    const { era, owner } = notes;
    const signedIn = { era: era + 1, account, owner: account, purpose: 'backUp' } as const;
    if (owner?.userId === account.userId) return { ...signedIn, repair: 'queue' };
    return {
      ...BLANK_NOTES,
      ...signedIn,
      repair: 'queue',
      joining: true,
      wipes: wipesWithDeletions(notes, records),
      holdsForeignDeletions: owner !== null,
    };
  }

  async function holdCaughtUp<Result>(
    work: (notes: BackupNotes) => Promise<Result>
  ): Promise<Result> {
    await records.whole();
    return notebook.hold((notes) => records.catchUp().then(() => work(notes)));
  }

  function enter(arrival: Arrival, purpose: SignInPurpose): Promise<SignInOutcome> {
    const { account } = arrival;
    return holdCaughtUp(async (notes) => {
      const { owner, era } = notes;
      const isRenewal = isBackingUp(notes) && notes.account?.userId === account.userId;
      const backsUp = purpose === 'backUp' || isRenewal;
      if (backsUp && owner && owner.userId !== account.userId && records.all().some(isContent)) {
        asking = arrival;
        report({ accountQuestion: { email: account.email, previousEmail: owner.email } });
        return 'asking';
      }
      await keepToken(arrival);
      await notebook.revise(() =>
        backsUp ? backingUpTo(account, notes) : { era: era + 1, account, purpose }
      );
      return 'signedIn';
    });
  }

  async function answer(choice: AccountAnswer): Promise<void> {
    const arrival = asking;
    if (!arrival) return;
    asking = undefined;
    report({ accountQuestion: null });
    await holdCaughtUp(async (notes) => {
      // Kept after a cancel too, so that it is revoked like any other spent token.
      await keepToken(arrival);
      const joined = backingUpTo(arrival.account, notes);
      if (choice === 'add') await notebook.revise(() => joined);
      if (choice === 'replace') await notebook.erase(clock.now(), false, () => joined);
    });
  }

  async function removeAccount(): Promise<void> {
    const userId = notebook.read().account?.userId;
    const token = userId && (await notebook.tokens.newestFor(userId));
    if (!userId || !token) throw new SignInRequired();
    await api.deleteAccount({ token });
    await notebook.hold(() =>
      notebook.revise((notes) => ({
        era: notes.era + 1,
        account: notes.account?.userId === userId ? null : notes.account,
        wipes: wipesApartFrom(notes, userId),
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
      const { account, purpose } = notebook.read();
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
