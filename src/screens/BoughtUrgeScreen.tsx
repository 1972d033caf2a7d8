import { useMemo, useState, type ReactElement } from 'react';
import * as z from 'zod';

import type { Urge } from '../../shared/records';
import { Form } from '../components/forms/Form';
import { GoneScreen } from '../components/layout/GoneScreen';
import { DAY_REFUSALS, DecisionDayField } from '../components/purchase/DecisionDayField';
import { Card } from '../components/ui/Card';
import { Text } from '../components/ui/Text';
import { UrgeSummary } from '../components/urge/UrgeSummary';
import { dayFieldsAt, dayFieldSchemas } from '../domain/days/dayFields';
import { priceOf } from '../domain/money/amounts';
import { xpForKeeping } from '../domain/progress/levels';
import { decidedAtFor } from '../domain/urges/purchases';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useUrge } from '../hooks/data/useAppState';
import { useTypedWords } from '../hooks/data/useTypedWords';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

function BoughtForm({ opened }: { opened: Urge }): ReactElement {
  const { urges, clock } = useApp();
  const formats = useFormats();
  const words = useTypedWords();
  const schema = useMemo(() => z.object({ ...dayFieldSchemas(words) }), [words]);
  const wasKept = opened.status === 'kept';
  return (
    <Form
      title={t(wasKept ? 'decide.boughtAfterAll' : 'decide.alreadyBought')}
      schema={schema}
      initial={dayFieldsAt(clock.now())}
      refusalFields={DAY_REFUSALS}
      save={async (picked) =>
        urges.markBought(opened, decidedAtFor(opened, 'bought', picked, clock.now()))
      }>
      <Card className="gap-[12px]">
        <UrgeSummary urge={opened} />
        {wasKept && (
          <Text variant="caption" tone="muted">
            {t('urge.comesOffTotal', {
              amount: formats.money(priceOf(opened)),
              xp: xpForKeeping(opened),
            })}
          </Text>
        )}
      </Card>
      <DecisionDayField urge={opened} decision="bought" categoryId={opened.categoryId} />
    </Form>
  );
}

/** Says that a waiting urge was bought already, or a kept one after all. */
export function BoughtUrgeScreen({ route }: ScreenProps<'BoughtUrge'>): ReactElement {
  const [opened] = useState(useUrge(route.params.id));
  return opened && opened.status !== 'bought' ? (
    <BoughtForm opened={opened} />
  ) : (
    <GoneScreen subject="urge" />
  );
}
