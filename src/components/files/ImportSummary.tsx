import type { ReactElement } from 'react';

import { MAX_RECORDS } from '../../../shared/limits';
import { changesNothing, countOf } from '../../domain/files/importPlan';
import { FREE_CATEGORY_LIMIT } from '../../domain/tiers';
import { t } from '../../i18n';
import type { Preview } from '../../store/files/importer';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function headlineOf({ plan }: Preview): string {
  const count = plan.added.urges.length;
  if (count > 0) return t('importing.summary.added', { count });
  return t(
    changesNothing(plan) ? 'importing.summary.nothingNew' : 'importing.summary.onlyOtherChanges'
  );
}

function detailsOf({ plan, contents, answers }: Preview): string[] {
  const counts = [
    ['categories', plan.added.categories.length],
    ['updated', countOf(plan.updated)],
    ['alreadyHere', plan.alreadyHere],
    ['unpriced', plan.withoutPrice.filter(({ row }) => !answers.prices.has(row)).length],
    ['unreadable', contents.unreadable.length],
    ['uncategorised', plan.uncategorised],
  ] as const;
  return [
    ...counts
      .filter(([, count]) => count > 0)
      .map(([what, count]) =>
        t(`importing.summary.${what}`, { count, limit: FREE_CATEGORY_LIMIT })
      ),
    ...(plan.settings ? [t('importing.summary.settings')] : []),
  ];
}

export function ImportSummary({ preview }: { preview: Preview }): ReactElement {
  return (
    <Card testID="import-summary" role="status" className="gap-xs">
      <Text variant="title" level={2}>
        {headlineOf(preview)}
      </Text>
      {detailsOf(preview).map((detail) => (
        <Text key={detail} tone="muted">
          {detail}
        </Text>
      ))}
      {!preview.fits && (
        <Text tone="danger">{t('importing.summary.doesNotFit', { limit: MAX_RECORDS })}</Text>
      )}
    </Card>
  );
}
