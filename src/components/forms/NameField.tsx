import type { ReactElement } from 'react';

import type { TextLimit } from '../../../shared/limits';
import { t } from '../../i18n';
import type { InputProps } from '../common/Input';
import { FormTextField } from './FormTextField';
import { tooLongText } from './tooLongText';

export function NameField({ limit, ...input }: { limit: TextLimit } & InputProps): ReactElement {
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
