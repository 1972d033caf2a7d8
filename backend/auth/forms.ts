import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import * as z from 'zod';

import type { Account, Accounts } from './accounts';
import type { Attempt, Attempts } from './attempts';
import { emailField, newPasswordField, passwordField, recoveryCodeField } from './fields';

/** Messages by field name. `form` is for one that belongs to no field. */
export type FormErrors = Record<string, string>;

/** The form is to be shown again, with these errors. */
export class FormProblem extends Error {
  constructor(
    readonly errors: FormErrors,
    readonly retryAfterSeconds?: number
  ) {
    super('The form was not accepted.');
  }
}

export type Deed = 'created' | 'recovered' | 'passwordChanged' | 'codeReplaced' | 'signedOut';

export interface Outcome {
  account: Account;
  /** What was done besides signing in, which the person is told before they go on. */
  deed?: Deed;
  recoveryCode?: string;
}

export interface Submission {
  body: unknown;
  ip: string;
  accounts: Accounts;
  attempts: Attempts;
}

const WRONG_PASSWORD = { password: 'That email and password don’t match an account.' };
const EMAIL_TAKEN = { email: 'This email already has an account. Choose Sign in instead.' };
const WRONG_CODE = { recoveryCode: 'That email and recovery code don’t match an account.' };
const NO_INTENT = { error: 'Choose one of the buttons below.' };

const known = { email: emailField, password: passwordField };

const signInSchema = z.discriminatedUnion(
  'intent',
  [
    z.object({ intent: z.literal('sign-in'), ...known }),
    z.object({ intent: z.literal('create'), email: emailField, password: newPasswordField }),
  ],
  NO_INTENT
);

const recoverySchema = z.object({
  email: emailField,
  recoveryCode: recoveryCodeField,
  newPassword: newPasswordField,
});

const accountSchema = z.discriminatedUnion(
  'intent',
  [
    z.object({ intent: z.literal('change-password'), ...known, newPassword: newPasswordField }),
    z.object({ intent: z.enum(['replace-code', 'sign-out']), ...known }),
  ],
  NO_INTENT
);

function readForm<Fields>(schema: z.ZodType<Fields>, body: unknown): Fields {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const entries = error.issues.map(({ path: [name], message }) => [
    name === undefined || name === 'intent' ? 'form' : name,
    message,
  ]);
  throw new FormProblem(Object.fromEntries(entries));
}

function tooManyAttempts(wait: number): FormProblem {
  const minutes = Math.ceil(wait / millisecondsInMinute);
  const form = `Too many tries. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
  return new FormProblem({ form }, Math.ceil(wait / millisecondsInSecond));
}

/** Runs a check of a secret, within the limits on attempts. */
async function attempt<Proof>(
  { attempts, ip }: Submission,
  target: Omit<Attempt, 'ip'>,
  errors: FormErrors,
  check: () => Promise<Proof | null>
): Promise<Proof> {
  const wait = await attempts.admit({ ...target, ip });
  if (wait > 0) throw tooManyAttempts(wait);
  const proof = await check();
  if (!proof) throw new FormProblem(errors);
  await attempts.forgive({ ...target, ip });
  return proof;
}

export async function submitSignIn(submission: Submission): Promise<Outcome> {
  const { accounts, body } = submission;
  const { intent, email, password } = readForm(signInSchema, body);
  if (intent === 'create') {
    const created = await attempt(submission, { secret: 'password', email }, EMAIL_TAKEN, () =>
      accounts.create(email, password)
    );
    return { ...created, deed: 'created' };
  }
  return { account: await provePassword(submission, email, password) };
}

function provePassword(submission: Submission, email: string, password: string): Promise<Account> {
  return attempt(submission, { secret: 'password', email }, WRONG_PASSWORD, () =>
    submission.accounts.verify(email, password)
  );
}

export async function submitRecovery(submission: Submission): Promise<Outcome> {
  const { email, recoveryCode, newPassword } = readForm(recoverySchema, submission.body);
  const recovered = await attempt(submission, { secret: 'recoveryCode', email }, WRONG_CODE, () =>
    submission.accounts.recover(email, recoveryCode, newPassword)
  );
  await submission.attempts.forget(email);
  return { ...recovered, deed: 'recovered' };
}

/** Null means that the password was changed elsewhere just after it was checked here. */
function unlessOvertaken<Result>(result: Result | null): Result {
  if (!result) throw new FormProblem(WRONG_PASSWORD);
  return result;
}

export async function submitAccountChange(submission: Submission): Promise<Outcome> {
  const { accounts, body } = submission;
  const form = readForm(accountSchema, body);
  const account = await provePassword(submission, form.email, form.password);
  switch (form.intent) {
    case 'change-password': {
      const changed = await accounts.changePassword(account, form.newPassword);
      return { account: unlessOvertaken(changed), deed: 'passwordChanged' };
    }
    case 'replace-code':
      return {
        ...unlessOvertaken(await accounts.replaceRecoveryCode(account)),
        deed: 'codeReplaced',
      };
    case 'sign-out':
      return { account: unlessOvertaken(await accounts.endSignIns(account)), deed: 'signedOut' };
  }
}
