import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_NAME_LIMIT, NOTE_LIMIT } from '../../../shared/limits';
import { MAX_LINK_LENGTH, shopOf } from '../../../shared/links';
import type { Urge } from '../../../shared/records';
import type { UnreadableRow } from '../../domain/files/fileProblem';
import { priceOf } from '../../domain/money/amounts';
import { useFormats, useLanguage } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import type { Preview } from '../../store/files/importer';
import { Text } from '../ui/Text';
import { ColumnMatches } from './ColumnMatches';
import { excerpt } from './excerpt';
import { DateOrderQuestion, WaitQuestion } from './ImportQuestions';
import { ImportSummary } from './ImportSummary';
import { MissingPrice } from './MissingPrice';
import { PreviewList } from './PreviewList';

function problemText({ row, cause, text }: UnreadableRow): string {
  return t(`importing.rowProblem.${cause}`, {
    row,
    text: excerpt(text),
    linkLimit: MAX_LINK_LENGTH,
    noteLimit: NOTE_LIMIT.characters,
    categoryLimit: CATEGORY_NAME_LIMIT.characters,
  });
}

function NewUrge({ urge }: { urge: Urge }): ReactElement {
  const formats = useFormats();
  const { name, link, status, decidedAt } = urge;
  const details = [
    ...(decidedAt ? [t(`urge.status.${status}`), formats.time(decidedAt, 'date')] : []),
    ...(link ? [shopOf(link)] : []),
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-md">
      <View className="max-w-full grow basis-[8rem]">
        <Text>{name}</Text>
        {details.length > 0 && (
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <Text variant="strong" tabular>
        {formats.money(priceOf(urge))}
      </Text>
    </View>
  );
}

/** Memoised, so that Import starts without drawing it again. */
export const ImportPreview = memo(function ImportPreview({
  preview,
}: {
  preview: Preview;
}): ReactElement {
  useLanguage();
  const { contents, plan, answers } = preview;
  const table = contents.kind === 'table' ? contents : undefined;
  return (
    <>
      <ImportSummary preview={preview} />
      {table?.ambiguousDate && (
        <DateOrderQuestion date={table.ambiguousDate} chosen={table.dateOrder} />
      )}
      {plan.withoutStatus > 0 && <WaitQuestion hasWaited={answers.hasWaited} />}
      <View>
        <PreviewList
          title={t('importing.prices')}
          rows={plan.withoutPrice}
          keyOf={({ row }) => row}>
          {(item) => <MissingPrice item={item} />}
        </PreviewList>
        <PreviewList title={t('importing.unreadable')} rows={contents.unreadable}>
          {(row) => <Text variant="caption">{problemText(row)}</Text>}
        </PreviewList>
        <PreviewList title={t('importing.newUrges')} rows={plan.added.urges}>
          {(urge) => <NewUrge urge={urge} />}
        </PreviewList>
        {table && <ColumnMatches table={table.table} />}
      </View>
    </>
  );
});
