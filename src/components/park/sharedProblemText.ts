import { MAX_SHARED_LENGTH } from '../../../shared/limits';
import { MAX_LINK_LENGTH } from '../../../shared/links';
import type { Formats } from '../../domain/formats';
import type { SharedItem } from '../../domain/shops/splitShared';
import { t } from '../../i18n';

const LIMITS = { tooLong: MAX_SHARED_LENGTH, linkTooLong: MAX_LINK_LENGTH };

export function sharedProblemText({ problem }: SharedItem, formats: Formats): string | undefined {
  return problem && t(`park.shared.${problem}`, { limit: formats.number(LIMITS[problem]) });
}
