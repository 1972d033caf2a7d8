import { useState, type ReactElement } from 'react';

import { withColumn } from '../../domain/files/columns';
import type { Table } from '../../domain/files/readTable';
import type { Field } from '../../domain/files/tableWords';
import { t } from '../../i18n';
import { Row } from '../settings/Row';
import { Section } from '../settings/Section';
import { Button } from '../ui/Button';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Dialog } from '../ui/Dialog';
import { Pill } from '../ui/Pill';
import { excerpt } from './excerpt';
import { useAnswer } from './useImport';

const FIELDS = ['name', 'price', 'currency', 'link', 'category', 'note', 'status'] as const;
/** Only a row with a status uses them. */
const DATES = ['parkedAt', 'decidedAt'] as const;
const MOST_COLUMNS_OFFERED = 50;

function nameOf({ headings, rows }: Table, column: number | undefined): string {
  if (column === undefined) return t('importing.columns.unused');
  if (headings[column]) return excerpt(headings[column]);
  const numbered = t('importing.columns.numbered', { number: column + 1 });
  const example = rows[0]?.cells[column];
  return example
    ? t('importing.columns.withExample', { column: numbered, example: excerpt(example) })
    : numbered;
}

function ColumnMatch({
  table,
  field,
  label,
}: {
  table: Table;
  field: Field;
  label: string;
}): ReactElement {
  const answer = useAnswer();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const offered = [...Array(Math.min(table.width, MOST_COLUMNS_OFFERED)).keys(), undefined];

  function choose(column: number | undefined): void {
    close();
    answer((importer) =>
      importer.correctTable({ columns: withColumn(table.columns, field, column) })
    );
  }
  return (
    <>
      <Row
        label={label}
        value={nameOf(table, table.columns[field])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          onClose={close}
          footer={<Button kind="secondary" label={t('common.cancel')} onPress={close} />}>
          <ChoiceGroup label={label}>
            {offered.map((column) => (
              <Pill
                key={column ?? 'none'}
                label={nameOf(table, column)}
                selected={column === table.columns[field]}
                onPress={() => choose(column)}
              />
            ))}
          </ChoiceGroup>
        </Dialog>
      )}
    </>
  );
}

export function ColumnMatches({ table }: { table: Table }): ReactElement {
  const fields = [...FIELDS, ...(table.columns.status === undefined ? [] : DATES)];
  return (
    <Section title={t('importing.columns.title')}>
      {fields.map((field) => (
        <ColumnMatch
          key={field}
          table={table}
          field={field}
          label={t(`importing.columns.${field}`)}
        />
      ))}
    </Section>
  );
}
