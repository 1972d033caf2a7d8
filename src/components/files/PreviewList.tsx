import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePages } from '../../hooks/data/usePages';
import { t } from '../../i18n';
import { Section } from '../settings/Section';
import { Button } from '../ui/Button';

const ROWS_PER_PAGE = 12;

interface Props<Row> {
  title: string;
  rows: readonly Row[];
  keyOf?(row: Row): string | number;
  children(row: Row): ReactNode;
}

/** One part of the preview, a page at a time. With no rows, nothing. */
export function PreviewList<Row>({
  title,
  rows,
  keyOf,
  children,
}: Props<Row>): ReactElement | null {
  const [limit, showMore] = usePages(ROWS_PER_PAGE);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      {rows.slice(0, limit).map((row, index) => (
        <View key={keyOf?.(row) ?? index} className="gap-sm px-md py-[12px]">
          {children(row)}
        </View>
      ))}
      {rows.length > limit && (
        <Button kind="link" label={t('importing.showMore')} about={title} onPress={showMore} />
      )}
    </Section>
  );
}
