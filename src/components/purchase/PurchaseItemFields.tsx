import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { URGE_NAME_LIMIT } from '../../../shared/limits';
import type { Urge } from '../../../shared/records';
import type { PurchaseFields } from '../../domain/urges/purchaseForm';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { Pill } from '../ui/Pill';
import { NameField } from '../forms/NameField';
import { PriceField } from '../forms/PriceField';

interface Props {
  waiting: readonly Urge[];
}

/** One of the category's waiting urges, or a name and a price. */
export function PurchaseItemFields({ waiting }: Props): ReactElement {
  const formats = useFormats();
  const { setValue } = useFormContext<PurchaseFields>();
  const urgeId = useWatch<PurchaseFields, 'urgeId'>({ name: 'urgeId' });
  const choose = (id: string): void => {
    setValue('urgeId', id);
    setValue('wasParked', id !== '');
  };

  return (
    <>
      {(waiting.length > 0 || urgeId !== '') && (
        <Field label={t('purchase.what')}>
          <ChoiceGroup label={t('purchase.what')}>
            {waiting.map((urge) => (
              <Pill
                key={urge.id}
                label={`${urge.name} · ${formats.money(priceOf(urge))}`}
                selected={urge.id === urgeId}
                onPress={() => choose(urge.id)}
              />
            ))}
            <Pill
              label={t('purchase.somethingElse')}
              selected={urgeId === ''}
              onPress={() => choose('')}
            />
          </ChoiceGroup>
        </Field>
      )}
      {urgeId === '' && (
        <>
          <NameField limit={URGE_NAME_LIMIT} selectTextOnFocus next="price.text" />
          <PriceField autoFocus={waiting.length === 0} />
        </>
      )}
    </>
  );
}
