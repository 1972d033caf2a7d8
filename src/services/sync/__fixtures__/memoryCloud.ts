import { editsAfterPlainPush, type Deletion, type WithEdits } from '../../../../shared/api/edits';
import { supersedes, withFieldsLeftOut } from '../../../../shared/records/merge';
import {
  SETTINGS_ID,
  UNTOUCHED,
  type Category,
  type IsoTime,
  type Settings,
  type Tombstone,
  type Urge,
} from '../../../../shared/records';
import { settingsSchema } from '../../../../shared/records/schemas';
import { toIso, toMillis } from '../../../../shared/time';
import {
  deletionSchema,
  readRecord,
  type Changes,
  type Page,
  type PushResult,
} from '../../../../shared/api/wire';
import { AccountDeleted, BackupMovedOn, SignInRequired } from '../transport/syncApi';

type Kind = 'urge' | 'category' | 'settings';
type Stored = WithEdits<Urge | Category | Settings | (Tombstone & Deletion)>;

interface Row {
  kind: Kind;
  record: Stored;
  stamp: number;
  receivedAt: number;
}

const isRemoved = ({ record }: Row) => 'deleted' in record && record.deleted;

/** One account's cloud copy. */
class MemoryBackup {
  /** In the order of their stamps. */
  rows = new Map<string, Row>();
  private stamp = 0;
  wipedAt: IsoTime | null = null;

  constructor(
    readonly userId: string,
    readonly email: string,
    private readonly cloud: MemoryCloud
  ) {}

  get urges() {
    return this.live<Urge>('urge', [...this.rows.values()]);
  }

  get categories() {
    return this.live<Category>('category', [...this.rows.values()]);
  }

  get settings() {
    return this.live<Settings>('settings', [...this.rows.values()])[0] ?? null;
  }

  get recordCount() {
    return [...this.rows.values()].filter((row) => !isRemoved(row)).length;
  }

  pull(since: IsoTime | null): Page {
    const from = toMillis(since ?? UNTOUCHED);
    const changed = [...this.rows].filter(([, row]) => row.stamp > from);
    const shown = changed.slice(0, this.cloud.pageSize);
    const rows = shown.map(([, row]) => row);
    const removed = shown.filter(([, row]) => isRemoved(row));
    const more = changed.length > shown.length;
    const isFirstOfAny = from === 0 && this.urges.length + this.categories.length > 0;
    return {
      urges: this.live('urge', rows),
      categories: this.live('category', rows),
      settings: this.live<Settings>('settings', rows)[0] ?? null,
      removed: removed.map(([id]) => id),
      deletions: Object.fromEntries(
        removed.map(([id, { record }]) => [id, deletionSchema.parse(record)])
      ),
      ...(isFirstOfAny && { changedAt: toIso(Math.min(this.stamp, this.cloud.now())) }),
      wipedAt: this.wipedAt,
      cursor: toIso(more ? rows.at(-1)!.stamp : Math.max(from, this.stamp)),
      more,
      serverNow: toIso(this.cloud.now()),
    };
  }

  push({ urges, categories, settings, since }: Changes): PushResult {
    if (since !== undefined && toMillis(since) !== this.stamp) throw new BackupMovedOn();
    const rejected: PushResult['rejected'] = [];
    const take = (kind: Kind, id: string, { edits, ...raw }: Stored) => {
      const { data } = kind === 'settings' ? settingsSchema.safeParse(raw) : readRecord(kind, raw);
      const held = this.rows.get(id)?.record;
      if (!data || this.cloud.refusedIds.has(id)) return rejected.push({ id, reason: 'refused' });
      if (held && !supersedes(data, held)) return;
      if ('deleted' in data && data.deleted)
        return this.put(kind, id, { ...data, ...deletionSchema.parse(raw) });
      const record = held ? withFieldsLeftOut<Stored>(data, held) : data;
      const known = edits ?? (held && editsAfterPlainPush(kind, { ...held }, { ...record }));
      this.put(kind, id, { ...record, ...(known && { edits: known }) });
    };
    for (const category of categories) take('category', category.id, category);
    for (const urge of urges) take('urge', urge.id, urge);
    if (settings) take('settings', SETTINGS_ID, settings);
    const position = { cursor: toIso(this.stamp), serverNow: toIso(this.cloud.now()) };
    return { rejected, ...(since !== undefined && position) };
  }

  wipe(before: IsoTime) {
    if (this.wipedAt !== null && before <= this.wipedAt) return;
    const wipedAt = toIso(Math.min(toMillis(before), this.cloud.now()));
    for (const [id, row] of [...this.rows]) {
      const isSpared = row.receivedAt > toMillis(before);
      if (row.kind === 'settings') {
        this.rows.delete(id);
        if (isSpared) this.rows.set(id, { ...row, stamp: this.nextStamp() });
      } else if (!isRemoved(row) && !isSpared) {
        this.put(row.kind, id, { id, updatedAt: before, deleted: true, wipedAt });
      }
    }
    this.nextStamp();
    this.wipedAt = wipedAt;
  }

  /** Returns a function that puts the backup back as it is now, which ends every sign-in. */
  takeCopy() {
    const copy = { rows: new Map(this.rows), stamp: this.stamp, wipedAt: this.wipedAt };
    return () => {
      Object.assign(this, copy);
      this.cloud.tokens.clear();
    };
  }

  /** Stores without checking, as a newer or faulty server might. */
  put(kind: Kind, id: string, record: Stored) {
    const now = this.cloud.now();
    const receivedAt = kind === 'settings' ? now : (this.rows.get(id)?.receivedAt ?? now);
    this.rows.delete(id);
    this.rows.set(id, { kind, record, stamp: this.nextStamp(), receivedAt });
  }

  private nextStamp() {
    return (this.stamp = Math.max(this.cloud.now(), this.stamp + 1));
  }

  private live<Live>(kind: Kind, rows: Row[]) {
    return rows
      .filter((row) => row.kind === kind && !isRemoved(row))
      .map((row) => row.record as Live);
  }
}

/** The server, in memory. The contract test holds it to the real one's behaviour. */
export class MemoryCloud {
  pageSize = 1_000;
  /** Ids that a push is refused, as in a full backup. */
  refusedIds = new Set<string>();
  /** The sign-ins that are good. Clear it and every device gets a 401. */
  tokens = new Map<string, MemoryBackup>();

  private backups = new Map<string, MemoryBackup>();
  private codes = new Map<string, MemoryBackup>();
  private serial = 0;

  constructor(readonly now: () => number = Date.now) {}

  /** Creates the account if there is none. */
  backupOf(email: string) {
    const backup = this.backups.get(email) ?? new MemoryBackup(this.next('user'), email, this);
    this.backups.set(email, backup);
    return backup;
  }

  /** What the sign-in page does. */
  authorize(email: string) {
    const code = this.next('code');
    this.codes.set(code, this.backupOf(email));
    return { code, codeVerifier: 'verifier', redirectUri: 'app://auth/callback' };
  }

  exchange(code: string) {
    const backup = this.codes.get(code);
    if (!backup) throw new Error('invalid_grant');
    this.codes.delete(code);
    const token = this.next('token');
    this.tokens.set(token, backup);
    return {
      access_token: token,
      token_type: 'Bearer',
      user_id: backup.userId,
      email: backup.email,
    };
  }

  backupFor(token: string) {
    const backup = this.tokens.get(token);
    if (!backup) throw new SignInRequired();
    if (this.backups.get(backup.email) !== backup) throw new AccountDeleted(backup.wipedAt);
    return backup;
  }

  deleteAccount(token: string) {
    this.backups.delete(this.backupFor(token).email);
  }

  private next(prefix: string) {
    this.serial += 1;
    return `${prefix}-${this.serial}`;
  }
}
