import { useContext, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../ui/TextField';
import { FormActionsContext, REFUSED } from './formActions';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** Words the message of a schema. A refusal's message is already worded. */
  explain(problem: string, typed: string): string;
  /** Shown once the user has left the field, without waiting for Save. */
  earlyProblem?: string;
  /** The field that Enter moves on to. Without one, Enter saves. */
  next?: string;
  /** Gives the text to keep, in place of what was typed or pasted. */
  rewrite?(text: string): string;
}

// The keyboard stays up on the way to the next field. Phones read one of these and the web the other.
const LEADS_ON = { enterKeyHint: 'next', submitBehavior: 'submit', blurOnSubmit: false } as const;

export function FormTextField({
  name,
  explain,
  earlyProblem,
  next,
  rewrite,
  ...props
}: FormTextFieldProps): ReactElement {
  const form = useContext(FormActionsContext);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
  } = useController<Record<string, string>>({ name });
  const message = error?.message ?? (isTouched ? earlyProblem : undefined);
  const onEnter = (): void => (next ? form?.focus(next) : form?.submit());
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(rewrite ? rewrite(text) : text)}
      onBlur={onBlur}
      onSubmitEditing={props.multiline ? undefined : onEnter}
      error={message === undefined || error?.type === REFUSED ? message : explain(message, value)}
      {...(next && LEADS_ON)}
      {...props}
    />
  );
}
