import { useMemo, type ReactElement } from 'react';

import type { Urge } from '../../../shared/records';
import type { CategoryGroup } from '../../domain/categories/categories';
import { emptyPrice } from '../../domain/money/priceSchema';
import { purchaseFormSchema, type PurchaseValues } from '../../domain/urges/purchaseForm';
import { ensure } from '../../domain/refusal';
import { daysBefore } from '../../domain/categories/streaks';
import { useApp } from '../../hooks/data/useApp';
import { useCategoryUrges } from '../../hooks/data/useCategoryUrges';
import { usePriceFormat } from '../../hooks/data/usePriceFormat';
import { t } from '../../i18n';
import { Form } from '../forms/Form';
import { PurchaseDayField } from './PurchaseDayField';
import { PurchaseItemFields } from './PurchaseItemFields';

const REFUSAL_FIELDS = { boughtBeforeParked: 'daysAgo' } as const;

export function PurchaseForm({ category }: { category: CategoryGroup }): ReactElement {
  const { urges, clock } = useApp();
  const format = usePriceFormat();
  const { waiting } = useCategoryUrges(category);
  const schema = useMemo(() => purchaseFormSchema(format), [format]);

  async function record(values: PurchaseValues): Promise<Urge> {
    const boughtAt = daysBefore(clock.now(), values.daysAgo);
    if (!values.wasParked) {
      const { name, price } = values;
      return urges.recordPurchase(
        { name, priceMinor: price.minor, currency: price.currency, categoryId: category.id },
        boughtAt
      );
    }
    const chosen = waiting.find(({ id }) => id === values.urgeId);
    ensure(chosen !== undefined, 'changed');
    return urges.markBought(chosen, boughtAt);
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
        daysAgo: '0',
      }}
      refusalFields={REFUSAL_FIELDS}
      save={record}>
      <PurchaseItemFields waiting={waiting} />
      <PurchaseDayField category={category} waiting={waiting} />
    </Form>
  );
}
