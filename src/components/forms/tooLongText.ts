import type { TextLimit } from '../../../shared/limits';
import { visibleLength } from '../../../shared/text';
import { t } from '../../i18n';

export function tooLongText(typed: string, { characters: limit, bytes }: TextLimit): string {
  // Counting an enormous paste would take a while, and its exact length helps nobody.
  const count = typed.length > bytes ? 0 : visibleLength(typed.trim());
  return t(count > limit ? 'fieldProblem.tooLongBy' : 'fieldProblem.tooLong', {
    limit,
    length: count,
  });
}
