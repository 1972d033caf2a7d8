import type { ReactElement } from 'react';

import type { TextLimit } from '../../../shared/limits';
import { t } from '../../i18n';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { tooLongText } from './tooLongText';

type Props = { limit: TextLimit } & Partial<FormTextFieldProps>;

export function NameField({ limit, ...input }: Props): ReactElement {
  return (
    <FormTextField
      name="name"
      label={t('park.name')}
      explain={(problem, typed) =>
        problem === 'required' ? t('fieldProblem.nameRequired') : tooLongText(typed, limit)
      }
      {...input}
    />
  );
}
