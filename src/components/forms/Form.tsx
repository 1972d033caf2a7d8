import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type * as z from 'zod';

import { refusalText, useRunAction, type WordedRefusal } from '../../hooks/data/useRunAction';
import { FormActionsContext, REFUSED, type FormActions } from './formActions';
import { FormScreen, type FormScreenOptions } from './FormScreen';

interface Props<Fields extends FieldValues, Values> extends FormScreenOptions {
  schema: z.ZodType<Values, Fields>;
  initial: DefaultValues<Fields>;
  save(values: Values): Promise<unknown>;
  /** The refusals that belong beside a field, instead of at the foot of the screen. */
  refusalFields?: Partial<Record<WordedRefusal, Path<Fields>>>;
  /** Closes the form without asking, because its record is gone. */
  isAbandoned?: boolean;
  /** For a form that can open with unsaved text. Otherwise, any change counts. */
  hasUnsavedText?(fields: Fields): boolean;
  children: ReactNode;
}

/** A screen of fields that are checked, saved once however often Save is tapped, and closed. */
export function Form<Fields extends FieldValues, Values>({
  schema,
  initial,
  save,
  refusalFields,
  isAbandoned = false,
  hasUnsavedText,
  children,
  ...screen
}: Props<Fields, Values>): ReactElement {
  const runAction = useRunAction();
  const isTaken = useRef(false);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const { control, handleSubmit, setError, setFocus } = form;
  const hasText = useWatch({ control, compute: (fields) => hasUnsavedText?.(fields) });

  const submit = useCallback(() => {
    function showBesideField(reason: WordedRefusal): boolean {
      const field = refusalFields?.[reason];
      if (field)
        setError(field, { type: REFUSED, message: refusalText(reason) }, { shouldFocus: true });
      return field !== undefined;
    }
    void handleSubmit(async (values) => {
      if (isTaken.current) return;
      isTaken.current = true;
      isTaken.current = await runAction(save(values), showBesideField);
      setIsSaved(isTaken.current);
    })();
  }, [runAction, handleSubmit, refusalFields, save, setError]);
  const actions = useMemo(
    (): FormActions => ({ submit, focus: (name) => setFocus(name as Path<Fields>) }),
    [submit, setFocus]
  );

  return (
    <FormProvider {...form}>
      <FormActionsContext value={actions}>
        <FormScreen
          {...screen}
          isDirty={hasText ?? form.formState.isDirty}
          isFinished={isSaved || isAbandoned}
          onSave={submit}>
          {children}
        </FormScreen>
      </FormActionsContext>
    </FormProvider>
  );
}
