import { t } from '../../i18n';

const STARTERS = [
  ['coffee', '☕'],
  ['clothes', '👕'],
  ['takeaway', '🥡'],
  ['gadgets', '🎧'],
  ['beauty', '💄'],
  ['books', '📚'],
] as const;

export function starterCategories(): { name: string; emoji: string }[] {
  return STARTERS.map(([key, emoji]) => ({ name: t(`categories.suggested.${key}`), emoji }));
}
