import { SETTINGS_ID, UNTOUCHED } from '../../../../../shared/records';
import { isTombstone } from '../../../../services/sync/marks';
import { REQUEST_TIMEOUT_MS } from '../../../../services/sync/transport/syncApi';
import { versionOf, type OwedWipe, type Player } from './player';
import type { Referee, Version } from './referee';
import type { World } from './world';

function fingerprintOf(versions: Iterable<Version>) {
  const fieldsOf = (version: Version) =>
    Object.entries(version).filter(([name, value]) => name !== 'edits' && value != null);
  return [...versions]
    .map((version) => JSON.stringify(fieldsOf(version).sort()))
    .sort()
    .join('\n');
}

/** The ids that a wipe must have removed, short of its device being told that it spared some. */
function mustBeGone({ userId, wipe, stayed }: OwedWipe, player: Player, referee: Referee) {
  const { wasRestored, wantedAt } = referee.of(userId);
  const isTold = stayed && player.wasToldOfSpared;
  const wasNotKept = (id: string) => wantedAt.get(referee.log.originOf({ id }))! < wipe.at;
  // A restored server has only the device to remind it of the wipe.
  if (wasRestored && (isTold || !stayed)) return [];
  const held = [...wipe.held].filter((id) => !wasRestored || wasNotKept(id));
  if (isTold || (player.hasChangedClock && !stayed)) return held;
  // A slow answer makes the server's time look that much earlier.
  const received = [...wipe.received].filter(([, at]) => at <= wipe.at - REQUEST_TIMEOUT_MS);
  return [...held, ...received.map(([id]) => id).filter((id) => !wasRestored || wasNotKept(id))];
}

/** Call when every device has synced. */
export async function judgeOutcome({ server, referee, players, plainClient }: World) {
  for (const userId of server.userIds) {
    const backup = await server.contentOf(userId);
    const inCloud = fingerprintOf(backup.values());
    for (const player of players) {
      const isOwner = player.owner?.userId === userId;
      const wiped = player.owedTo(userId).flatMap((owed) => mustBeGone(owed, player, referee));
      for (const id of [...wiped, ...(isOwner ? player.deletedIds : [])]) {
        if (backup.has(id)) referee.call('something deleted came back', backup.get(id));
      }
      if (!isOwner) continue;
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
