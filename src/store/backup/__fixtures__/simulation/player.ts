import { SETTINGS_ID, type UrgeStatus } from '../../../../../shared/records';
import { TestDevice } from '../../../../__fixtures__/testDevice';
import { idOf, type Entry } from '../../../../services/storage/entries';
import type { Records } from '../../../../services/storage/records';
import { BLANK_STATE, type SavedBackupState } from '../../../../services/sync/savedBackupState';
import { startEngine } from '../../../../services/sync/engine/engine';
import { isContent } from '../../../../services/sync/engine/queue';
import type { AccountAnswer, SignInPurpose } from '../../types';
import type { Holder, Version } from './referee';
import type { World } from './world';

const versionOf = (entry: Entry): Version => ({ ...entry.record, id: idOf(entry) });

/** A device running the real app. It tells the referee what its user does. */
export class Player extends TestDevice implements Holder {
  owner: string | null = null;
  promised: Version[] = [];
  skew = 0;

  private chosenAccount = '';
  private isDead = false;
  private agreedToMove = false;
  private reportWipe: (() => void) | undefined;
  private wipedIds: string[] = [];
  /** While changes are unsaved, a restart can bring back any of these. */
  private heldSinceSaved: Version[] = [];
  private decisions = new Map<string, UrgeStatus>();

  constructor(private readonly world: World) {
    super();
    const api = world.server.apiFor(this, world.network);
    const outside = {
      api: { ...api, ...world.sabotage.api?.(api, this) },
      authorize: async () => ({ code: this.chosenAccount, codeVerifier: '', redirectUri: '' }),
      onReconnect: () => () => undefined,
    };
    this.overrides = {
      clock: { now: () => world.now + this.skew },
      regionCurrency: world.dice.pick(['USD', 'EUR', 'GBP'] as const),
      newId: () => world.dice.uuid(),
      loadBackupLink: async () => ({ startEngine: (needs) => startEngine(outside, needs) }),
    };
  }

  get backup() {
    return this.app.backup.store.getState();
  }

  get saved() {
    return (this.app.records.readDocument('backup') ?? BLANK_STATE) as SavedBackupState;
  }

  get held() {
    return this.app.records.all().map(versionOf);
  }

  override build() {
    const app = super.build();
    this.watchChanges(app.records);
    this.world.sabotage.records?.(app.records, this);
    return app;
  }

  override kill() {
    super.kill();
    this.world.network.abandon(this);
  }

  crash() {
    this.world.count('crashes');
    this.kill();
    this.isDead = true;
  }

  /** Crashes at a later write, or has storage refuse that one. */
  setTrap(writesAhead: number, kind: 'crash' | 'refusal') {
    let countdown = writesAhead;
    this.disk.fault = (operation) => {
      if (operation !== 'read' && countdown-- === 0) this.fail(kind);
    };
  }

  /** Leaves room for small values only, until the next trap or restart. */
  fillDisk() {
    this.disk.fault = (operation, key) => {
      if (operation === 'write' && key.includes('/urge/')) this.fail('refusal');
    };
  }

  clearTrap() {
    this.disk.fault = () => undefined;
  }

  signIn(userId: string, purpose: SignInPurpose) {
    this.chosenAccount = userId;
    return this.app.backup.signIn(purpose);
  }

  answer(choice: AccountAnswer) {
    this.agreedToMove = choice !== 'cancel';
    return this.app.backup.answerAccountQuestion(choice);
  }

  deleteAllData() {
    const userId = this.backup.account?.userId;
    const staysWithOwner = userId === this.owner;
    const ids = this.held.map(({ id }) => id).filter((id) => staysWithOwner && id !== SETTINGS_ID);
    const { generation } = this.saved;
    this.reportWipe = () => {
      if (this.saved.generation === generation) return;
      this.world.count('wipes');
      if (userId) this.world.referee.sawWipe(userId, ids);
      Object.assign(this, { owner: staysWithOwner ? userId : null, promised: [], wipedIds: ids });
    };
    return this.app.deleteAllData();
  }

  /** Call after each event, before the network moves again. */
  async takeStock() {
    if (this.isDead || this.app.records.status().phase !== 'open') {
      this.isDead = false;
      this.clearTrap();
      await this.launch();
    }
    this.disk.log = [];
    this.reportWipe?.();
    this.heldSinceSaved = [...(this.state.status.unsaved ? this.heldSinceSaved : []), ...this.held];
    this.checkOwner();
    this.checkDeletions();
    this.checkDecisions();
    this.reportWipe = undefined;
    this.agreedToMove = false;
  }

  private fail(kind: 'crash' | 'refusal') {
    if (kind === 'crash') return this.crash();
    this.world.count('refused writes');
    throw new Error('Disk full');
  }

  private checkOwner() {
    const { records } = this.app;
    const userId = this.saved.owner?.userId;
    if (!userId || userId === this.owner) return;
    if (this.owner !== null) this.world.count('account changes');
    if (this.owner !== null && !this.agreedToMove && records.all().some(isContent)) {
      this.world.referee.call('something is in the wrong account', 'the user was not asked');
    }
    this.world.referee.sawJoin(this, userId, this.heldSinceSaved);
    if (records.status().unsaved) this.promised = [];
    this.wipedIds = [];
  }

  private checkDeletions() {
    const deletedIds = this.promised.filter(({ deleted }) => deleted).map(({ id }) => id);
    for (const id of [...deletedIds, ...this.wipedIds]) {
      const entry = this.app.records.get(id);
      if (entry && isContent(entry)) this.world.referee.call('something deleted came back', entry);
    }
  }

  private checkDecisions() {
    const { urges, status } = this.state;
    for (const [id, decision] of this.decisions) {
      if ((urges.get(id)?.status ?? decision) === decision) continue;
      this.world.count('replaced decisions');
      const isTold = this.backup.notices.some(
        (notice) =>
          'urgeId' in notice && notice.urgeId === id && notice.decision.status === decision
      );
      if (!isTold) this.world.referee.call('a decision was replaced silently', urges.get(id));
    }
    const decided = [...urges.values()].filter(({ decidedAt }) => decidedAt && !status.unsaved);
    this.decisions = new Map(decided.map((urge) => [urge.id, urge.status]));
  }

  private watchChanges(records: Records) {
    const apply = records.apply.bind(records);
    records.apply = async (rule) => {
      const { promised, saved } = this;
      const made = await apply(() => {
        const entries = rule();
        for (const change of entries.map(versionOf)) {
          if (this.owner) this.world.referee.sawChange(this.owner, change);
          this.decisions.delete(change.id);
        }
        return entries;
      });
      // Settings changed while joining give way to the backup's.
      const binding = made.filter(({ kind }) => kind !== 'settings' || !saved.joining);
      if (!records.status().unsaved) promised.push(...binding.map(versionOf));
      return made;
    };
  }
}
