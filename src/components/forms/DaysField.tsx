import type { ReactElement } from 'react';

import { MAX_DAYS_AGO } from '../../domain/categories/readDays';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import type { TextFieldProps } from '../ui/TextField';
import { FormTextField } from './FormTextField';

export function DaysField(props: { name: string } & TextFieldProps): ReactElement {
  const formats = useFormats();
  return (
    <FormTextField
      inputMode="numeric"
      placeholder="0"
      explain={() => t('fieldProblem.notDays', { limit: formats.number(MAX_DAYS_AGO) })}
      {...props}
    />
  );
}
