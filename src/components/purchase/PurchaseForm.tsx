import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Urge } from '../../../shared/records';
import type { CategoryGroup } from '../../domain/categories/categories';
import { dayOf, type Day } from '../../domain/days/days';
import { emptyPrice } from '../../domain/money/priceSchema';
import {
  purchaseFormSchema,
  type PurchaseFields,
  type PurchaseValues,
} from '../../domain/urges/purchaseForm';
import { ensure } from '../../domain/refusal';
import { decidedAtFor } from '../../domain/urges/purchases';
import { useApp } from '../../hooks/data/useApp';
import { useCategoryUrges } from '../../hooks/data/useCategoryUrges';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import { useTypedWords } from '../../hooks/data/useTypedWords';
import { t } from '../../i18n';
import { Form } from '../forms/Form';
import { DAY_REFUSALS, DecisionDayField } from './DecisionDayField';
import { PurchaseItemFields } from './PurchaseItemFields';

interface Props {
  category: CategoryGroup;
  /** Today, unless the user came from a day on the calendar. */
  day?: Day;
}

function PurchaseDay({ category, waiting }: Props & { waiting: readonly Urge[] }): ReactElement {
  const urgeId = useWatch<PurchaseFields, 'urgeId'>({ name: 'urgeId' });
  const urge = waiting.find(({ id }) => id === urgeId);
  return <DecisionDayField urge={urge} decision="bought" categoryId={category.id} />;
}

export function PurchaseForm({ category, day }: Props): ReactElement {
  const { urges, clock } = useApp();
  const format = usePriceFormat();
  const { waiting } = useCategoryUrges(category);
  const words = useTypedWords();
  const schema = useMemo(() => purchaseFormSchema(format, words), [format, words]);

  async function record(values: PurchaseValues): Promise<Urge> {
    const boughtAt = (urge?: Urge): number => decidedAtFor(urge, 'bought', values, clock.now());
    if (!values.wasParked) {
      const { name, price } = values;
      return urges.recordPurchase(
        { name, priceMinor: price.minor, currency: price.currency, categoryId: category.id },
        boughtAt()
      );
    }
    const chosen = waiting.find(({ id }) => id === values.urgeId);
    ensure(chosen !== undefined, 'changed');
    return urges.markBought(chosen, boughtAt(chosen));
  }

  return (
    <Form
      title={t('purchase.title')}
      schema={schema}
      initial={{
        wasParked: false,
        urgeId: '',
        name: t('purchase.defaultName', { category: category.name }),
        price: emptyPrice(format.currency),
        day: day ?? dayOf(clock.now()),
        timeOfDay: '',
      }}
      refusalFields={DAY_REFUSALS}
      save={record}>
      <PurchaseItemFields waiting={waiting} />
      <PurchaseDay category={category} waiting={waiting} />
    </Form>
  );
}
