import type { ReactElement } from 'react';

import type { TextLimit } from '../../../shared/limits';
import { t } from '../../i18n';
import type { InputProps } from '../common/Input';
import { FormTextField } from './FormTextField';

export function NameField({ limit, ...input }: { limit: TextLimit } & InputProps): ReactElement {
  return (
    <FormTextField
      name="name"
      label={t('park.name')}
      explain={(problem) =>
        problem === 'required'
          ? t('fieldProblem.nameRequired')
          : t('fieldProblem.tooLong', { limit: limit.characters })
      }
      {...input}
    />
  );
}
