import type { ReactElement } from 'react';

import { MAX_DAYS_AGO } from '../../domain/readDays';
import { useFormats } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { TextFieldProps } from '../common/TextField';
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
