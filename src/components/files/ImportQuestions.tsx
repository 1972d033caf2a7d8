import type { ReactElement } from 'react';

import { readDate, type DateOrder } from '../../domain/files/readDate';
import { useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { Pill } from '../ui/Pill';
import { useAnswer } from './useImport';

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateProps {
  date: string;
  chosen: DateOrder | undefined;
}

export function DateOrderQuestion({ date, chosen }: DateProps): ReactElement {
  const formats = useFormats();
  const answer = useAnswer();
  const question = t('importing.dates.question', { date });
  return (
    <Field label={question} hint={t('importing.dates.help')}>
      <ChoiceGroup label={question}>
        {ORDERS.map((order) => (
          <Pill
            key={order}
            label={formats.time(readDate(date, { order, zone: 'local' }, 'first') ?? 0, 'date')}
            selected={order === chosen}
            onPress={() => answer((importer) => importer.correctTable({ dateOrder: order }))}
          />
        ))}
      </ChoiceGroup>
    </Field>
  );
}

export function WaitQuestion({ hasWaited }: { hasWaited: boolean }): ReactElement {
  const answer = useAnswer();
  const count = useSetting('defaultCoolHours');
  const question = t('importing.wait.question');
  return (
    <Field
      label={question}
      hint={hasWaited ? t('importing.wait.waitedHelp') : t('importing.wait.startHelp', { count })}>
      <ChoiceGroup label={question}>
        {[false, true].map((waited) => (
          <Pill
            key={String(waited)}
            label={t(waited ? 'importing.wait.waited' : 'importing.wait.start')}
            selected={waited === hasWaited}
            onPress={() => answer((importer) => importer.setHasWaited(waited))}
          />
        ))}
      </ChoiceGroup>
    </Field>
  );
}
