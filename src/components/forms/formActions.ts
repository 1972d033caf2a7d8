import { createContext } from 'react';

/** The error type under which a form puts a rule's refusal beside a field. */
export const REFUSED = 'refused';

export interface FormActions {
  submit(): void;
  focus(name: string): void;
}

/** Apart from react-hook-form's own context, which redraws its readers at every change. */
export const FormActionsContext = createContext<FormActions | null>(null);
