import { useId, type ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  optional,
  aside,
  hint,
  error,
  errorTestID,
  ...input
}: TextFieldProps): ReactElement {
  const messageId = useId();
  return (
    <Field {...{ label, optional, aside, hint, error, errorTestID, messageId }}>
      <Input
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={error || hint ? messageId : undefined}
        accessibilityHint={error ?? hint}
        {...input}
      />
    </Field>
  );
}
