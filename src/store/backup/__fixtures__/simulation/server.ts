import { addAccount } from '../../../../../backend/__fixtures__/accounts';
import { createAccounts, type Account } from '../../../../../backend/auth/accounts';
import { createGrants, type Grants } from '../../../../../backend/auth/grants';
import type { Database } from '../../../../../backend/db/tables';
import { createBackups, type Backups } from '../../../../../backend/sync/backups';
import type { BackupHead } from '../../../../../backend/sync/head';
import { SETTINGS_ID } from '../../../../../shared/records';
import { toIso } from '../../../../../shared/time';
import type { Page } from '../../../../../shared/api/wire';
import { SignInRequired, type SyncApi } from '../../../../services/sync/transport/syncApi';
import type { Network } from './network';
import type { Referee, Version } from './referee';

const PAGE_SIZE = 3;

const overTheWire = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value, (name, field) => (name === 'edits' ? undefined : field)));

export function versionsIn(
  changes: Pick<Page, 'settings'> & { urges: Version[]; categories: Version[] }
) {
  const versions = [...changes.urges, ...changes.categories];
  return changes.settings ? [...versions, { ...changes.settings, id: SETTINGS_ID }] : versions;
}

/** The server's own storage and sign-in code, without HTTP or passwords. */
export class Server {
  private readonly accounts = new Map<string, Account>();
  private readonly backups: Backups;
  private readonly grants: Grants;

  constructor(
    private readonly db: Database,
    private readonly now: () => number,
    private readonly referee: Referee,
    private readonly count: (event: string) => void
  ) {
    this.backups = createBackups(db, now, { pageSize: PAGE_SIZE });
    this.grants = createGrants(db, now);
  }

  get userIds() {
    return [...this.accounts.keys()];
  }

  async addAccount() {
    const { id, email, generation } = await addAccount(this.db, this.now);
    this.accounts.set(id, { id, email, generation });
  }

  async endSignIns(userId: string) {
    this.accounts.set(
      userId,
      (await createAccounts(this.db).endSignIns(this.accounts.get(userId)!))!
    );
  }

  /** Every live record and the settings. */
  async contentOf(userId: string) {
    const page = overTheWire(await createBackups(this.db, this.now).pull(userId));
    return new Map(versionsIn(page).map((version) => [version.id, version]));
  }

  /** In this `SyncApi`, a sign-in code is the account's id. */
  apiFor(device: object, network: Network): SyncApi {
    const { backups, grants, referee } = this;
    const signedIn = <Answer>(
      { token, signal }: { token: string; signal?: AbortSignal },
      serve: (userId: string, head: BackupHead) => Promise<Answer>
    ) =>
      network.send(device, signal, async () => {
        const caller = await grants.authenticate(token).catch(() => null);
        if (caller) return serve(caller.account.id, caller.head);
        this.count('401s');
        throw new SignInRequired();
      });

    return {
      exchangeCode: ({ code }) =>
        network.send(device, undefined, async () => {
          const account = this.accounts.get(code)!;
          const access_token = await grants.issue('token', account);
          return { access_token, token_type: 'Bearer', user_id: code, email: account.email };
        }),
      pull: (since, caller) =>
        signedIn(caller, async (userId, head) => {
          const page = await backups.pull(userId, { since: since ?? undefined }, head);
          if (page.more) this.count('pages');
          return overTheWire(page);
        }),
      push(changes, caller) {
        const body = overTheWire(changes);
        return signedIn(caller, async (userId) => {
          const result = await backups.push(userId, body);
          referee.sawPush(userId, versionsIn(body), result);
          return result;
        });
      },
      deleteAll: (before, caller) => signedIn(caller, (userId) => backups.wipe(userId, before)),
      deleteAccount: () => Promise.reject(new Error('Not simulated')),
      revoke: ({ token, signal }) =>
        network.send(device, signal, async () => void (await grants.revoke('token', token))),
      serverNow: (signal) => network.send(device, signal, async () => toIso(this.now())),
    };
  }
}
