import { SETTINGS_ID, UNTOUCHED } from '../../../../../shared/records';
import { DAY } from '../../../../__fixtures__/testDevice';
import { isTombstone } from '../../../../services/sync/marks';
import { contentOf, versionOf, type Version } from './histories';
import type { OwedWipe } from './player';
import type { Referee } from './referee';
import type { World } from './world';

const fingerprintOf = (versions: Iterable<Version>) =>
  [...versions].map(contentOf).sort().join('\n');

/** The ids that a wipe must have removed, short of its device being told that it spared some. */
function mustBeGone({ userId, wipe, stayed, isToldOfSpared }: OwedWipe, referee: Referee) {
  const { wasRestored, wantedAt } = referee.of(userId);
  // Where a restored server cannot list an id as wiped, a user who is asked may keep it.
  const wasKept = (id: string) => wasRestored && wantedAt.get(referee.originOf({ id }))! >= wipe.at;
  // It has only the device to remind it of the wipe, and may have been refilled first.
  const isBeyondReach = (id: string) => wipe.forgotten.has(id) && (isToldOfSpared || !stayed);
  const ids = [...wipe.held, ...(isToldOfSpared ? [] : wipe.received)];
  return ids.filter((id) => !wasKept(id) && !isBeyondReach(id));
}

/** Call when every device has synced. */
export async function judgeOutcome({ server, referee, players, plainClient, now }: World) {
  for (const userId of server.userIds) {
    const backup = await server.contentOf(userId);
    const inCloud = fingerprintOf(backup.values());
    for (const player of players) {
      const isOwner = player.owner?.userId === userId;
      const wiped = player.owedTo(userId).flatMap((owed) => mustBeGone(owed, referee));
      for (const id of [...wiped, ...(isOwner ? player.deletedIds : [])]) {
        if (backup.has(id)) referee.call('something deleted came back', backup.get(id));
      }
      if (!isOwner) continue;
      for (const [kind, at] of referee.of(userId).news) {
        const isCurrent = kind === 'serverRestored' || now - at < 30 * DAY;
        if (isCurrent && !player.prompts.wasTold(kind, at))
          referee.call('a notice is missing', kind);
      }
      // Until a backup has settings, each device keeps those of its own region.
      const isShared = ({ id, updatedAt }: Version) =>
        id !== SETTINGS_ID || updatedAt !== UNTOUCHED || backup.size > 0;
      const held = player.app.records.all().filter((entry) => !isTombstone(entry));
      const onDevice = fingerprintOf(held.map(versionOf).filter(isShared));
      if (onDevice !== inCloud) referee.call('devices disagree', { onDevice, inCloud });
    }
    if (plainClient?.userId !== userId) continue;
    for (const { id, updatedAt } of plainClient.live) {
      if (backup.get(id)?.updatedAt !== updatedAt) referee.call('devices disagree', { plain: id });
    }
  }
  for (const { backup } of players) {
    const isSettled = backup.waitingChanges === 0 && !backup.queuedWipe && !backup.isRestoring;
    if (backup.syncState !== 'idle' || !isSettled) referee.call('devices disagree', backup);
  }
}
