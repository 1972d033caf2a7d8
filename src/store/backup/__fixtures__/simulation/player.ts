import { SETTINGS_ID, UNTOUCHED } from '../../../../../shared/records';
import { groupsThatDiffer } from '../../../../../shared/records/fieldGroups';
import { untouchedSettings } from '../../../../domain/settings';
import { idOf, type Entry } from '../../../../services/storage/entries';
import type { Records } from '../../../../services/storage/records';
import { readSavedState } from '../../../../services/sync/backupStorage';
import { startEngine } from '../../../../services/sync/engine/engine';
import { isContent, isTombstone } from '../../../../services/sync/marks';
import type { Account } from '../../../../services/sync/savedBackupState';
import type { AccountAnswer, SignInPurpose, WipeAnswer } from '../../types';
import { ChangeChecks } from './changeChecks';
import { FaultyDevice } from './faultyDevice';
import { versionOf, type Version } from './histories';
import { PromptChecks } from './promptChecks';
import { RecordChecks } from './recordChecks';
import type { Wipe } from './referee';
import type { World } from './world';

/** A document that only erasing everything removes, which shows whether that outlived a crash. */
const NOT_ERASED = 'simulation';

const WIPE_NOTICES = ['wipedElsewhere', 'accountWipedAndDeleted'];

/** A wipe that this device's user is owed. */
export interface OwedWipe {
  userId: string;
  wipe: Wipe;
  /** It was tapped by someone who found the phone, and the owner has not confirmed it. */
  isFinders: boolean;
  /** The device has had only this account since, so it can send the wipe again. */
  stayed: boolean;
  isToldOfSpared?: boolean;
}

/** A device running the real app. It tells the referee what its user does. */
export class Player extends FaultyDevice {
  owner: Account | null = null;
  skew = 0;
  owedWipes: OwedWipe[] = [];
  /** Deleted here and saved, under the present owner. */
  deletedIds = new Set<string>();
  readonly prompts: PromptChecks;
  readonly changes: ChangeChecks;

  private readonly recordChecks: RecordChecks;
  private chosenAccount = '';
  private agreedToMove = false;
  /** What to tell the referee once it is clear whether the last tap took effect. */
  private afterTap: ((wasErased: boolean) => void) | undefined;
  private triedToDelete = new Set<string>();
  private madeSinceErased = new Set<string>();
  private ownersSinceCheck: string[] = [];
  /** While changes are unsaved, a restart can bring back any of these. */
  private heldSinceSaved: Version[] = [];

  constructor(world: World) {
    super(world);
    this.prompts = new PromptChecks(this, world);
    this.changes = new ChangeChecks(world.referee, this, world.count);
    this.recordChecks = new RecordChecks(world.referee);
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
    return readSavedState(this.app.records);
  }

  get content() {
    return this.app.records.all().filter(isContent).map(versionOf);
  }

  override build() {
    const app = super.build();
    this.watchChanges(app.records);
    this.world.sabotage.records?.(app.records, this);
    return app;
  }

  signIn(userId: string, purpose: SignInPurpose) {
    this.chosenAccount = userId;
    return this.app.backup.signIn(purpose);
  }

  answerAboutAccount(choice: AccountAnswer) {
    const question = this.backup.accountQuestion;
    if (!question || (choice === 'replace' && !this.prompts.screens.offersToReplace(question)))
      return undefined;
    this.agreedToMove = choice !== 'cancel';
    return this.app.backup.answerAccountQuestion(choice);
  }

  answerAboutUnsent(answer: WipeAnswer) {
    if (this.backup.unsentAtWipe === 0) return undefined;
    this.world.count('questions about unsent records');
    const asked = this.app.records.all().filter(({ sync }) => sync?.awaitsAnswer);
    if (answer === 'erase') {
      const origins = asked.map(versionOf).map(this.world.referee.originOf);
      this.changes.sawErased((origin) => origins.includes(origin));
      this.recordChecks.sawErased(origins);
    } else this.wants(asked.map(versionOf), true);
    return this.app.backup.answerAboutUnsent(answer);
  }

  answerAboutWipe(answer: WipeAnswer) {
    const { queuedWipe, wipeQuestion, account } = this.backup;
    if (answer === 'erase' ? !wipeQuestion : !queuedWipe) return undefined;
    const { wipes } = this.saved;
    const { userId } = wipes.find((wipe) => wipe.userId === account?.userId) ?? wipes[0]!;
    const held = this.owedTo(userId).flatMap(({ wipe }) => [...wipe.held]);
    this.afterTap = () => {
      const queued = this.saved.wipes.find((wipe) => wipe.userId === userId);
      if (answer === 'erase' ? queued?.needsConfirming : queued) return;
      this.owedWipes = this.owedWipes.filter((owed) => owed.userId !== userId);
      if (answer === 'keep') return;
      this.owe(userId, held, false);
      this.wants([...this.heldSinceSaved, ...this.content], false);
    };
    return this.app.backup.answerAboutWipe(answer);
  }

  deleteAllData({ isFinders = false } = {}) {
    const userId = this.backup.account?.userId;
    const ids = this.app.records
      .all()
      .map(idOf)
      .filter((id) => id !== SETTINGS_ID);
    const held = userId === this.owner?.userId ? ids : [];
    this.afterTap = (wasErased) => {
      if (!wasErased) return;
      this.world.count('wipes');
      this.prompts.sawNothingLeftToRestore();
      if (!this.saved.wipes.some((wipe) => wipe.userId === userId)) return;
      for (const owed of this.owedTo(userId!)) owed.isFinders &&= isFinders;
      this.owe(userId!, held, isFinders);
    };
    return this.app.deleteAllData();
  }

  owedTo(userId: string) {
    return this.owedWipes.filter((owed) => owed.userId === userId);
  }

  /** Call after each event, before the network moves again. */
  async takeStock() {
    if (await this.relaunchIfDead()) {
      this.changes.sawRestart(this.app.records.all());
      this.recordChecks.sawRestart(this.app.records.all().map(idOf));
    }
    const wasErased = await this.noticeErasure();
    this.afterTap?.(wasErased);
    this.afterTap = undefined;

    const { unsaved } = this.state.status;
    this.heldSinceSaved = [...(unsaved ? this.heldSinceSaved : []), ...this.content];
    this.followOwner(wasErased);
    // Until its first pull, a device that joins knows of no wipe to be asked about.
    if (this.saved.knownWipe === null) this.wants(this.heldSinceSaved, true);
    const isToldOfSpared = this.backup.notices.some(({ kind }) => kind === 'sparedByWipe');
    for (const owed of this.owedWipes) owed.isToldOfSpared ||= isToldOfSpared;
    this.changes.look(this.backup.lostChanges);
    this.prompts.check();
    if (!unsaved) this.checkScreen();
  }

  async markNotErased() {
    const { fault } = this.disk;
    this.clearTrap();
    await this.app.records.updateDocument(NOT_ERASED, () => true);
    this.disk.fault = fault;
  }

  private async noticeErasure() {
    if (this.app.records.readDocument(NOT_ERASED)) return false;
    await this.markNotErased();
    this.changes.sawErased(() => true);
    this.recordChecks.sawAllErased();
    this.madeSinceErased.clear();
    this.deletedIds.clear();
    this.triedToDelete.clear();
    return true;
  }

  private owe(userId: string, held: string[], isFinders: boolean) {
    const wipe = this.world.referee.sawWipeTapped(userId, held);
    this.owedWipes.push({ userId, wipe, isFinders, stayed: userId === this.owner?.userId });
  }

  private wants(versions: Version[], mayTakeNewId: boolean) {
    if (!this.owner) return;
    for (const each of versions)
      this.world.referee.sawWanted(this.owner.userId, each, mayTakeNewId);
  }

  private followOwner(wasErased: boolean) {
    const [before, now] = [this.owner, this.saved.owner];
    const { agreedToMove } = this;
    this.agreedToMove = false;
    if (now) this.ownersSinceCheck.push(now.userId);
    if (before?.userId === now?.userId) return;
    this.owner = now;
    this.prompts.sawNewOwner(wasErased);
    this.recordChecks.sawBroughtIn(this.content, this.world.now);
    this.deletedIds.clear();
    for (const owed of this.owedWipes) owed.stayed = false;
    if (!before || !now || before.email === now.email) return;
    this.world.count('account changes');
    if (!agreedToMove && this.content.length > 0) {
      this.world.referee.call('something is in the wrong account', 'the user was not asked');
    }
  }

  private checkScreen() {
    const { records } = this.app;
    const { referee } = this.world;
    const userIds = this.ownersSinceCheck;
    const isToldOfWipe = this.backup.notices.some(({ kind }) => WIPE_NOTICES.includes(kind));
    this.changes.checkChanges(
      records.all(),
      (at) => isToldOfWipe && userIds.some((userId) => referee.wasWipedAfter(userId, at))
    );
    this.changes.checkNotices(this.backup.lostChanges);
    this.recordChecks.check(this.content, isToldOfWipe, userIds, this.triedToDelete);
    this.ownersSinceCheck = this.owner ? [this.owner.userId] : [];
    for (const id of this.triedToDelete) {
      if (this.owner && isTombstone(records.get(id))) this.deletedIds.add(id);
    }
    this.triedToDelete.clear();
    const isWipeOnItsWay = this.owedWipes.at(-1)?.stayed && !this.owedWipes.at(-1)?.wipe.wasSent;
    for (const version of isWipeOnItsWay && this.backup.queuedWipe === 'thisAccount'
      ? this.content
      : []) {
      const isNew = this.madeSinceErased.has(this.world.referee.originOf(version));
      if (!isNew) this.world.referee.call('something deleted came back', version);
    }
    for (const id of this.deletedIds) {
      if (isContent(records.get(id))) this.world.referee.call('something deleted came back', id);
    }
  }

  private watchChanges(records: Records) {
    const { referee } = this.world;
    const [apply, write] = [records.apply.bind(records), records.write.bind(records)];
    records.write = (entries, removedIds) => {
      const { repair } = readSavedState(records);
      const settings = repair === 'join' && entries.find(({ kind }) => kind === 'settings');
      if (settings && settings.record.updatedAt !== UNTOUCHED) {
        const first = untouchedSettings(this.overrides.regionCurrency!);
        this.changes.sawJoining(settings, groupsThatDiffer('settings', settings.record, first));
      }
      this.changes.sawMerge(entries, records, repair !== 'join' && repair !== 'queue');
      return write(entries, removedIds);
    };
    records.apply = (rule) =>
      apply(() => {
        const made = rule();
        for (const next of made as readonly Entry[]) {
          const held = records.get(idOf(next));
          this.changes.sawAction(next, held);
          if (next.record !== held?.record) this.prompts.sawChange(idOf(next));
          if (isContent(next) && !isContent(held)) {
            // A deletion that an answer on its way cannot tell of is not an old one.
            this.recordChecks.sawBroughtIn(
              [versionOf(next)],
              this.world.network.waitingSince(this)
            );
            this.wants([versionOf(next)], !!next.sync);
            this.madeSinceErased.add(referee.originOf(versionOf(next)));
          }
          if (!isTombstone(next) || isTombstone(held)) continue;
          this.triedToDelete.add(idOf(next));
          if (this.owner) referee.of(this.owner.userId).deleted.add(idOf(next));
        }
        return made;
      });
  }
}
