import type { Page } from '../../../../../shared/api/wire';
import { UNTOUCHED } from '../../../../../shared/records';
import { toMillis } from '../../../../../shared/time';
import { DAY, HOUR } from '../../../../__fixtures__/testDevice';
import type { Counts } from '../../../../services/sync/backupLink';
import type { News } from '../../../../services/sync/savedBackupState';
import { attentionNeeded, offersToReplace } from '../../prompts';
import type { Player } from './player';
import type { World } from './world';

/** The server stamps the records of one push a millisecond apart. */
const SAME_MOMENT_MS = 500;

/** Checks one device's questions, its notices about the server, and what its Home warns of. */
export class PromptChecks {
  /** What the backup held at each count that this device asked for. */
  trueCounts = new Set<number>();
  /** How the screens decide what to show. */
  readonly screens;

  private readonly questions = new WeakSet<Counts>();
  private readonly told = new Map<News, number>();
  /** When the user first changed each record that is still queued, by the device's clock. */
  private readonly changedAt = new Map<string, number>();
  /** When the backup had last changed, at each pull of all of it. */
  private readonly datesOfBackup: number[] = [];
  private isJoiningOldBackup = false;
  private isRestored = false;
  /** The records that had a notice when all was last saved, if nothing has been unsaved since. */
  private lostIds: string[] = [];

  constructor(
    private readonly player: Player,
    private readonly world: World
  ) {
    this.screens = { attentionNeeded, offersToReplace, ...world.sabotage.screens };
  }

  sawChange(id: string) {
    if (!this.changedAt.has(id)) this.changedAt.set(id, this.player.app.clock.now());
  }

  sawFirstPage({ urges, serverNow }: Page, changedAt: number) {
    this.datesOfBackup.push(changedAt);
    const isOld = urges.length > 0 && toMillis(serverNow) - changedAt >= HOUR;
    this.isJoiningOldBackup = isOld && this.player.saved.knownWipe === null;
  }

  sawNothingLeftToRestore() {
    this.isRestored = true;
  }

  sawNewOwner(wasErased: boolean) {
    const { lostChanges, notices } = this.player.backup;
    const isEmptied = wasErased || notices.some(({ kind }) => kind === 'accountWipedAndDeleted');
    const gone = this.lostIds.filter((id) => !lostChanges.some((notice) => notice.id === id));
    if (!isEmptied && gone.length > 0) this.world.referee.call('a notice is missing', gone);
    this.isRestored = false;
    this.changedAt.clear();
    this.told.clear();
  }

  wasTold(kind: News, at: number) {
    return kind === 'serverRestored' ? (this.told.get(kind) ?? 0) >= at : this.told.has(kind);
  }

  /** Call after each event. */
  check() {
    const { app, backup, owner, state } = this.player;
    this.lostIds = state.status.unsaved ? [] : backup.lostChanges.map(({ id }) => id);
    for (const id of this.changedAt.keys()) {
      const entry = app.records.get(id);
      if (!entry?.queued || entry.record.updatedAt === UNTOUCHED) this.changedAt.delete(id);
    }
    for (const question of [backup.accountQuestion, backup.wipeQuestion]) {
      if (question && !this.questions.has(question)) this.checkQuestion(question);
    }
    for (const notice of backup.notices) {
      if ('at' in notice) this.checkNews(notice.kind, toMillis(notice.at), owner!.userId);
    }
    const hasJoined = this.isJoiningOldBackup && this.player.saved.knownWipe !== null;
    if (hasJoined && !backup.notices.some(({ kind }) => kind === 'joinedBackup'))
      this.world.referee.call('a notice is missing', 'joinedBackup');
    this.isJoiningOldBackup = false;
  }

  /** Call when a sync has just failed. */
  checkHome() {
    const { app, backup, state } = this.player;
    if (backup.syncState === 'off' || state.status.unsaved) return;
    const now = app.clock.now();
    const shown = this.screens.attentionNeeded(backup, now);
    const isOverdue = now - Math.min(...this.changedAt.values()) > DAY;
    if (shown) this.world.count(`warnings on Home: ${shown}`);
    if (this.isRestored ? isOverdue && !shown : shown !== 'restoreUnfinished') {
      this.world.referee.call('a notice is missing', { isOverdue, backup });
    }
    if (shown === 'overdue' && backup.waitingChanges === 0) {
      this.world.referee.call('a notice is false', backup);
    }
  }

  private checkQuestion(question: Counts) {
    const { backup, content } = this.player;
    this.questions.add(question);
    const isTrue = question.onDevice === content.length && this.trueCounts.has(question.inBackup);
    if (!isTrue) this.world.referee.call('a notice is false', question);
    const mayReplace =
      question === backup.accountQuestion && this.screens.offersToReplace(question);
    if (mayReplace && question.inBackup === 0) {
      this.world.referee.call('a notice is false', 'it offers a backup that is empty');
    }
  }

  private checkNews(kind: News, at: number, userId: string) {
    const { referee, plainClient } = this.world;
    this.told.set(kind, at);
    const isTrue = {
      joinedBackup: this.datesOfBackup.some((date) => Math.abs(date - at) < SAME_MOMENT_MS),
      serverRestored: referee.of(userId).wasRestored,
      oldAppSeen: plainClient?.userId === userId,
    };
    if (!isTrue[kind]) referee.call('a notice is false', kind);
  }
}
