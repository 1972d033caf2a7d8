import { addAccount } from '../../../../../backend/__fixtures__/accounts';
import { createAccounts, type Account } from '../../../../../backend/auth/accounts';
import {
  createGrants,
  type Caller as SignedIn,
  type Grants,
} from '../../../../../backend/auth/grants';
import { markRestored } from '../../../../../backend/auth/restores';
import type { Database } from '../../../../../backend/db/tables';
import { Refusal } from '../../../../../backend/refusal';
import { createBackups, type Backups } from '../../../../../backend/sync/backups';
import { readHead } from '../../../../../backend/sync/head';
import { createPlainClients, type PlainClients } from '../../../../../backend/sync/plainClients';
import type { Changes, Page } from '../../../../../shared/api/wire';
import { SETTINGS_ID, UNTOUCHED } from '../../../../../shared/records';
import { toIso, toMillis } from '../../../../../shared/time';
import type { News } from '../../../../services/sync/savedBackupState';
import { errorFor } from '../../../../services/sync/transport/httpSyncApi';
import type { Caller, SyncApi } from '../../../../services/sync/transport/syncApi';
import type { Copy, Histories, History, Version } from './histories';
import type { Network } from './network';
import type { Player } from './player';
import type { Referee } from './referee';

const LIMITS = { pageSize: 3, stampsRemembered: 4 };
const END_OF_TIME = '9999-01-01T00:00:00.000Z';

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

export function versionsIn({ urges, categories, settings }: Changes): Version[] {
  return [...urges, ...categories, ...(settings ? [{ ...settings, id: SETTINGS_ID }] : [])];
}

function copiesOn(page: Page, histories: Histories): Copy[] {
  const removed = page.removed.map((id) => ({ id, updatedAt: UNTOUCHED, deleted: true }));
  return [...versionsIn(page), ...removed].map((version) => {
    const kind = version.id === SETTINGS_ID ? 'settings' : 'emoji' in version ? 'category' : 'urge';
    const wipedAt = page.deletions?.[version.id]?.wipedAt;
    // A wipe goes by time, whatever its device had seen.
    return { kind, version, history: wipedAt ? {} : histories.of(version), wipedAt };
  });
}

/** The server's own storage and sign-in code, without HTTP or passwords. */
export class Server {
  readonly backups: Backups;
  restores = 0;
  /** The devices whose last call was answered with the news that its account is deleted. */
  toldOfDeletion = new Set<Player>();
  private readonly accounts = new Map<string, Account>();
  private readonly grants: Grants;
  private readonly plainClients: PlainClients;
  private plainToken = '';
  private readonly tokens = new Map<Player, string[]>();
  private copy: Awaited<ReturnType<Server['readTables']>> | undefined;
  private readonly pastsInCopy = new Map<string, { histories: Histories; changedAt: number }>();

  constructor(
    private readonly db: Database,
    private readonly now: () => number,
    private readonly referee: Referee,
    private readonly count: (event: string) => void
  ) {
    this.backups = createBackups(db, now, LIMITS);
    this.grants = createGrants(db, now);
    this.plainClients = createPlainClients(db, now);
  }

  get userIds() {
    return [...this.accounts.keys()];
  }

  async addAccount(email: string) {
    const { id, generation } = await addAccount(this.db, this.now);
    this.accounts.set(id, { id, email, generation });
  }

  async signOutDevice(player: Player) {
    for (const token of this.tokens.get(player) ?? []) await this.grants.revoke('token', token);
  }

  async takeCopy() {
    this.copy = await this.readTables();
    for (const id of this.userIds) {
      const { histories, changedAt } = this.referee.of(id);
      this.pastsInCopy.set(id, { histories: histories.clone(), changedAt });
    }
  }

  /** Unless the server notices by itself and ends every sign-in, only the devices can show it. */
  async putCopyBack(isNoticed: boolean) {
    const { db, copy } = this;
    const accounts = copy?.accounts.filter(({ id }) => this.accounts.has(id)) ?? [];
    for (const account of accounts) {
      const isIts = ({ account_id }: { account_id: string }) => account_id === account.id;
      const [records, grants] = [copy!.records.filter(isIts), copy!.grants.filter(isIts)];
      await db.deleteFrom('accounts').where('id', '=', account.id).execute();
      await db.insertInto('accounts').values(account).execute();
      if (records.length > 0) await db.insertInto('records').values(records).execute();
      if (grants.length > 0) await db.insertInto('grants').values(grants).execute();
      if (isNoticed) await markRestored(db, this.now(), account.id);
      const removed = records.flatMap(({ id, kind }) => (kind === 'removed' ? id : []));
      const news = new Map<News, number>(isNoticed ? [['serverRestored', this.now()]] : []);
      this.referee.sawRestore(account.id, new Set(removed), news);
      const { histories, changedAt } = this.pastsInCopy.get(account.id)!;
      Object.assign(this.referee.of(account.id), { histories: histories.clone(), changedAt });
    }
    if (accounts.length === 0) return;
    this.restores += 1;
    this.count('restores');
  }

  /** Every live record and the settings. */
  async contentOf(userId: string) {
    const page = await createBackups(this.db, this.now).pull(userId);
    return new Map(versionsIn(page).map((version) => [version.id, version]));
  }

  /** Signs the plain client in again if it has to. */
  async plainCaller(userId: string): Promise<SignedIn> {
    return this.grants.authenticate(this.plainToken).catch(async () => {
      this.referee.of(userId).news.delete('oldAppSeen');
      this.plainToken = await this.grants.issue('token', this.accounts.get(userId)!);
      return this.grants.authenticate(this.plainToken);
    });
  }

  /** `sent` has the history of each of `changes`, unless they are from the plain client. */
  async push(caller: SignedIn, changes: Changes, sent?: History[]) {
    const userId = caller.account.id;
    await this.plainClients.sawPush(caller, changes);
    const { wipedAt } = await this.backups.pull(userId, { since: END_OF_TIME });
    const result = await this.write(userId, () => this.backups.push(userId, overTheWire(changes)));
    if (result.rejected.length > 0) this.referee.call('devices disagree', result.rejected);
    const versions = versionsIn({ ...changes, settings: null });
    this.referee.sawPush(userId, versions, toMillis(wipedAt ?? UNTOUCHED), !sent);
    const { histories } = this.referee.of(userId);
    versionsIn(changes).forEach((version, index) => {
      const isTaken = version.deleted ? !histories.has(version) : sent;
      if (isTaken) histories.set(version, sent?.[index] ?? {});
    });
    return result;
  }

  /** In this `SyncApi`, a sign-in code is the account's id. */
  apiFor(player: Player, network: Network): SyncApi {
    const { backups, grants } = this;
    const signedIn = <Answer>(
      { token, signal }: Caller,
      serve: (userId: string, who: SignedIn) => Promise<Answer>
    ) =>
      network.send(player, signal, async () => {
        this.toldOfDeletion.delete(player);
        try {
          const who = await grants.authenticate(token);
          return await serve(who.account.id, who);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          if ('accountDeleted' in error.details) this.toldOfDeletion.add(player);
          this.count(`${error.statusCode}s`);
          throw errorFor(error.statusCode, error.details) ?? error;
        }
      });

    return {
      exchangeCode: ({ code }) =>
        network.send(player, undefined, async () => {
          const account = this.accounts.get(code)!;
          const access_token = await grants.issue('token', account);
          this.tokens.set(player, [...(this.tokens.get(player) ?? []), access_token]);
          return { access_token, token_type: 'Bearer', user_id: code, email: account.email };
        }),
      pull: ({ since, checkpoint }, caller) =>
        signedIn(caller, async (userId, who) => {
          const query = { since: since ?? undefined, checkpoint: checkpoint ?? undefined };
          const page = await backups.pull(userId, query);
          if (page.more) this.count('pages');
          else player.prompts.sawNothingLeftToRestore();
          const answer = { ...page, ...(await this.plainClients.sawPull(who, query)) };
          const { histories, changedAt } = this.referee.of(userId);
          return { answer, changedAt, copies: copiesOn(page, histories) };
        }).then(({ answer, changedAt, copies }) => {
          player.changes.sawPage(copies);
          if (!since) player.prompts.sawFirstPage(answer, changedAt);
          return answer;
        }),
      push: (changes, caller) => {
        const sent = versionsIn(changes).map(player.changes.histories.of);
        return signedIn(caller, (_userId, who) => this.push(who, changes, sent));
      },
      deleteAll: (before, caller) =>
        signedIn(caller, (userId) => {
          this.sawWipe(player, userId, toMillis(before));
          return this.write(userId, () => backups.wipe(userId, before));
        }),
      countRecords: (caller) =>
        signedIn(caller, async (userId) => {
          const ids = [...(await this.contentOf(userId)).keys()];
          player.prompts.trueCounts.add(ids.filter((id) => id !== SETTINGS_ID).length);
          return backups.count(userId);
        }),
      deleteAccount: (caller) =>
        signedIn(caller, async (userId) => {
          this.count('deleted accounts');
          await createAccounts(this.db).remove(userId);
          const { email } = this.accounts.get(userId)!;
          this.accounts.delete(userId);
          await this.addAccount(email);
        }),
      revoke: ({ token, signal }) =>
        network.send(player, signal, async () => void (await grants.revoke('token', token))),
      serverNow: (signal) => network.send(player, signal, async () => toIso(this.now())),
    };
  }

  /** Notes the time, if `change` turns out to change anything. */
  private async write<Result>(userId: string, change: () => Promise<Result>) {
    const { stamp } = await readHead(this.db, userId);
    const result = await change();
    if ((await readHead(this.db, userId)).stamp > stamp)
      this.referee.of(userId).changedAt = this.now();
    return result;
  }

  private sawWipe(player: Player, userId: string, before: number) {
    const finders = player.owedTo(userId).filter(({ isFinders }) => isFinders);
    if (finders.length > 0) this.referee.call('a backup was wiped unasked', userId);
    this.referee.sawWipeArrive(userId, before);
  }

  private async readTables() {
    const { db } = this;
    return {
      accounts: await db.selectFrom('accounts').selectAll().execute(),
      records: await db.selectFrom('records').selectAll().execute(),
      grants: await db.selectFrom('grants').selectAll().execute(),
    };
  }
}
