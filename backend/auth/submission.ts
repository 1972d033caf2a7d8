import type { ParseKeys } from 'i18next';
import type * as z from 'zod';

import type { Account, Accounts } from './accounts';
import type { Attempts } from './attempts';
import type { Grants } from './grants';

type Under<Key, Section extends string> = Key extends `${Section}.${infer Name}` ? Name : never;

/** Names a message in the pages' wording. */
export type FormError = Under<ParseKeys<'pages'>, 'formProblem'>;

/** By field name. `form` is for one that belongs to no field. */
export type FormErrors = Record<string, FormError>;

/** The form is to be shown again, with these errors. */
export class FormProblem extends Error {
  constructor(
    readonly errors: FormErrors,
    readonly status = 400,
    readonly retryAfterSeconds?: number
  ) {
    super('The form was not accepted.');
  }
}

export type AccountChange =
  'created' | 'recovered' | 'passwordChanged' | 'codeReplaced' | 'signedOut';

export interface Outcome {
  account: Account;
  /** What was done besides signing in, which the person is told before they go on. */
  change?: AccountChange;
  recoveryCode?: string;
}

export interface Submission {
  body: unknown;
  ip: string;
  accounts: Accounts;
  attempts: Attempts;
  grants: Grants;
  signUpsPerHour: number;
}

export const NO_INTENT = { error: 'noIntent' } as const;

export function readForm<Fields>(schema: z.ZodType<Fields>, body: unknown): Fields {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const entries = error.issues.map(({ path: [name], message }) =>
    name === undefined || name === 'intent' ? ['form', NO_INTENT.error] : [name, message]
  );
  throw new FormProblem(Object.fromEntries(entries));
}
