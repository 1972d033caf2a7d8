import { isCoolHours } from '../../../shared/limits';
import type { Settings } from '../../../shared/records';
import { ensure } from '../../domain/refusal';
import { revise } from '../../domain/revisions';
import type { ActionContext } from './actionContext';

export type ChangeSettings = (changes: Partial<Omit<Settings, 'updatedAt'>>) => Promise<void>;

export function createChangeSettings({
  records,
  recordsStore,
  pro,
  act,
}: ActionContext): ChangeSettings {
  return (changes) =>
    act(async (now) => {
      const { themeId, defaultCoolHours: hours } = changes;
      if (themeId !== undefined) ensure(pro.allows({ to: 'useTheme', themeId }), 'needsPro');
      if (hours !== undefined) {
        ensure(isCoolHours(hours), 'coolHoursRange');
        ensure(pro.allows({ to: 'coolFor', hours }), 'needsPro');
      }
      await records.apply(() => [
        {
          kind: 'settings',
          record: revise(recordsStore.getState().settings, changes, now),
          queued: true,
        },
      ]);
    });
}
