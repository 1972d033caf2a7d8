import { useMemo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { Currency } from '../../../shared/currencies';
import { NOTE_LIMIT, URGE_NAME_LIMIT } from '../../../shared/limits';
import { urgeFormSchema, type UrgeFields } from '../../domain/urges/urgeForm';
import type { UrgeDetails } from '../../domain/urges/urges';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { LengthField } from '../forms/LengthField';
import { NameField } from '../forms/NameField';
import { PriceField } from '../forms/PriceField';
import { tooLongText } from '../forms/tooLongText';
import { CategoryChoice } from './CategoryChoice';

interface Props {
  title: string;
  currency: Currency;
  initial: UrgeFields;
  /** When the wait began, for an urge that is already parked. */
  parkedAt?: number;
  /** False for a ready urge, whose wait is over. */
  hasLength: boolean;
  save(details: UrgeDetails): Promise<unknown>;
}

export function UrgeForm({ currency, parkedAt, hasLength, ...form }: Props): ReactElement {
  const { decimalMark } = useFormats();
  const schema = useMemo(() => urgeFormSchema({ currency, decimalMark }), [currency, decimalMark]);
  return (
    <Form schema={schema} {...form}>
      <NameField
        limit={URGE_NAME_LIMIT}
        autoFocus
        placeholder={t('park.namePlaceholder')}
        next="priceMinor"
      />
      <PriceField currency={currency} />
      <Controller<UrgeFields, 'categoryId'>
        name="categoryId"
        render={({ field }) => <CategoryChoice value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        name="note"
        label={t('park.note')}
        optional
        multiline
        textAlignVertical="top"
        className="min-h-[5rem] text-body"
        placeholder={t('park.notePlaceholder')}
        explain={(_problem, typed) => tooLongText(typed, NOTE_LIMIT)}
      />
      {hasLength && (
        <Controller<UrgeFields, 'coolHours'>
          name="coolHours"
          render={({ field }) => (
            <LengthField value={field.value} parkedAt={parkedAt} onChange={field.onChange} />
          )}
        />
      )}
    </Form>
  );
}
