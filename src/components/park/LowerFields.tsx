import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { NOTE_LIMIT } from '../../../shared/limits';
import { MAX_LINK_LENGTH } from '../../../shared/links';
import type { UrgeFields } from '../../domain/urges/urgeForm';
import { useFormats } from '../../hooks/data/useApp';
import { useIsPastFirstFrame } from '../../hooks/time/useOneStepBehind';
import { t } from '../../i18n';
import { FormTextField } from '../forms/FormTextField';
import { LengthField } from '../forms/LengthField';
import { tooLongText } from '../forms/tooLongText';

/** The keyboard comes up over these, so the form opens without waiting for them. */
export function LowerFields({ hasLength }: { hasLength: boolean }): ReactElement | null {
  const formats = useFormats();
  if (!useIsPastFirstFrame()) return null;
  return (
    <>
      {hasLength && (
        <Controller<UrgeFields, 'coolHours'>
          name="coolHours"
          render={({ field }) => <LengthField value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormTextField
        name="link"
        label={t('park.link')}
        optional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={t('park.linkPlaceholder')}
        explain={(problem) =>
          problem === 'tooLong'
            ? t('fieldProblem.tooLong', { limit: formats.number(MAX_LINK_LENGTH) })
            : t('fieldProblem.notALink')
        }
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
    </>
  );
}
