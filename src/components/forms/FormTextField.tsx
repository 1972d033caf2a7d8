import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../common/TextField';

interface Props extends TextFieldProps {
  name: string;
  /** Words the message of a schema. A refusal's message is already worded. */
  explain(problem: string, typed: string): string;
  /** Shown once the user has left the field, without waiting for Save. */
  earlyProblem?: string;
}

/** The error type under which a form puts a rule's refusal beside a field. */
export const REFUSED = 'refused';

export function FormTextField({ name, explain, earlyProblem, ...props }: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
  } = useController<Record<string, string>>({ name });
  const message = error?.message ?? (isTouched ? earlyProblem : undefined);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message === undefined || error?.type === REFUSED ? message : explain(message, value)}
      {...props}
    />
  );
}
