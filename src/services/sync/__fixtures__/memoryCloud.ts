import { supersedes } from '../../../../shared/records/merge';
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
import { readRecord, type Changes, type Page, type PushResult } from '../../../../shared/api/wire';
import { SignInRequired } from '../transport/syncApi';

type Kind = 'urge' | 'category' | 'settings';
type Stored = Urge | Category | Settings | Tombstone;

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
  private wipedAt: IsoTime | null = null;

  constructor(
    readonly userId: string,
    readonly email: string,
    private readonly cloud: MemoryCloud
  ) {}

  get urges() {
    return this.live<Urge>('urge', [...this.rows.values()]);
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
    return {
      urges: this.live('urge', rows),
      categories: this.live('category', rows),
      settings: this.live<Settings>('settings', rows)[0] ?? null,
      removed: shown.filter(([, row]) => isRemoved(row)).map(([id]) => id),
      wipedAt: this.wipedAt,
      cursor: toIso(rows.at(-1)?.stamp ?? from),
      more: changed.length > shown.length,
      serverNow: toIso(this.cloud.now()),
    };
  }

  push({ urges, categories, settings }: Changes): PushResult {
    const rejected: PushResult['rejected'] = [];
    const take = (kind: Kind, id: string, raw: Stored) => {
      const { data } = kind === 'settings' ? settingsSchema.safeParse(raw) : readRecord(kind, raw);
      const held = this.rows.get(id);
      if (!data || this.cloud.refusedIds.has(id)) rejected.push({ id, reason: 'refused' });
      else if (!held || supersedes(data, held.record)) this.put(kind, id, data);
    };
    for (const category of categories) take('category', category.id, category);
    for (const urge of urges) take('urge', urge.id, urge);
    if (settings) take('settings', SETTINGS_ID, settings);
    return { rejected };
  }

  wipe(before: IsoTime) {
    if (this.wipedAt !== null && before <= this.wipedAt) return;
    for (const [id, row] of [...this.rows]) {
      if (isRemoved(row) || row.receivedAt > toMillis(before)) continue;
      if (row.kind === 'settings') this.rows.delete(id);
      else this.put(row.kind, id, { id, updatedAt: before, deleted: true });
    }
    this.wipedAt = toIso(Math.min(toMillis(before), this.cloud.now()));
  }

  /** Stores without checking, as a newer or faulty server might. */
  put(kind: Kind, id: string, record: Stored) {
    const now = this.cloud.now();
    const receivedAt = kind === 'settings' ? now : (this.rows.get(id)?.receivedAt ?? now);
    this.stamp = Math.max(now, this.stamp + 1);
    this.rows.delete(id);
    this.rows.set(id, { kind, record, stamp: this.stamp, receivedAt });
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
    if (!backup || this.backups.get(backup.email) !== backup) throw new SignInRequired();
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
