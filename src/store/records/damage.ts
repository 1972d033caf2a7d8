import type { Records } from '../../services/storage/records';
import { DAMAGE_SEEN, kindDamaged } from '../../services/storage/setAside';

const SUBJECTS = ['urge', 'category', 'settings', 'document'] as const;

export type DamageSubject = (typeof SUBJECTS)[number] | 'other';

/** What has been damaged since the user last dismissed the notice. */
export function unseenDamage(records: Records): DamageSubject[] {
  const seen = (records.readDocument(DAMAGE_SEEN) ?? []) as string[];
  const unseen = records.status().damage.filter((name) => !seen.includes(name));
  const subjects = SUBJECTS.filter((kind) => unseen.some((name) => kindDamaged(name) === kind));
  return unseen.length > 0 && subjects.length === 0 ? ['other'] : subjects;
}

export function dismissDamage(records: Records): Promise<void> {
  const { damage } = records.status();
  return records.updateDocument(DAMAGE_SEEN, () => damage);
}
