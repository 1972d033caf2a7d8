import { millisecondsInSecond } from 'date-fns/constants';
import * as z from 'zod';

import type { Account } from './accounts';
import type { Attempt } from './attempts';
import {
  emailField,
  newPasswordField,
  passwordField,
  recoveryCodeField,
  seedField,
} from './fields';
import { recoveryCodeFrom } from './secrets';
import { FormProblem, NO_INTENT, readForm } from './submission';
import type { FormError, FormErrors, Outcome, Submission } from './submission';

const WRONG_PASSWORD: FormErrors = { password: 'wrongPassword' };
const EMAIL_TAKEN: FormErrors = { email: 'emailTaken' };
const WRONG_CODE: FormErrors = { recoveryCode: 'wrongCode' };
const SIGN_UP_CLOSED: FormErrors = { form: 'signUpClosed' };

const credentialsSchema = z.object({ email: emailField, password: passwordField });

const signInSchema = z.discriminatedUnion(
  'intent',
  [
    credentialsSchema.extend({ intent: z.literal('sign-in') }),
    z.object({
      intent: z.literal('create'),
      email: emailField,
      password: newPasswordField,
      seed: seedField,
    }),
  ],
  NO_INTENT
);

const recoverySchema = z.object({
  email: emailField,
  recoveryCode: recoveryCodeField,
  newPassword: newPasswordField,
  seed: seedField,
});

function refuseFor(wait: number, form: FormError): void {
  if (wait > 0) throw new FormProblem({ form }, 429, Math.ceil(wait / millisecondsInSecond));
}

async function withinAttemptLimits(
  { attempts, ip }: Submission,
  target: Omit<Attempt, 'ip'>,
  errors: FormErrors,
  checkSecret: () => Promise<Account | null>
): Promise<Account> {
  refuseFor(await attempts.admit({ ...target, ip }), 'tooManyTries');
  const account = await checkSecret();
  if (!account) throw new FormProblem(errors);
  await attempts.forgive({ ...target, ip });
  return account;
}

export function submitCredentials(submission: Submission): Promise<Account> {
  const { email, password } = readForm(credentialsSchema, submission.body);
  return withinAttemptLimits(submission, { secret: 'password', email }, WRONG_PASSWORD, () =>
    submission.accounts.verify(email, password)
  );
}

// Reloading the page that shows a recovery code posts its form again. The code follows from the
// form's seed, so finding the account with that password and code means that this is such a repeat.

export async function submitSignIn(submission: Submission): Promise<Outcome> {
  const { accounts, attempts, body, ip, signUpsPerHour } = submission;
  const form = readForm(signInSchema, body);
  if (form.intent === 'sign-in') return { account: await submitCredentials(submission) };
  if (signUpsPerHour === 0) throw new FormProblem(SIGN_UP_CLOSED, 403);

  const { email, password, seed } = form;
  const recoveryCode = recoveryCodeFrom(seed, email);
  const target = { secret: 'password', email } as const;
  const account = await withinAttemptLimits(submission, target, EMAIL_TAKEN, async () => {
    if (await accounts.exists(email)) return accounts.verify(email, password, recoveryCode);
    refuseFor(await attempts.admitSignUp(ip, signUpsPerHour), 'tooManySignUps');
    return (
      (await accounts.create(email, password, recoveryCode)) ??
      accounts.verify(email, password, recoveryCode)
    );
  });
  return { account, recoveryCode, change: 'created' };
}

export async function submitRecovery(submission: Submission): Promise<Outcome> {
  const { accounts, attempts, body } = submission;
  const { email, recoveryCode: usedCode, newPassword, seed } = readForm(recoverySchema, body);
  const recoveryCode = recoveryCodeFrom(seed, `${email} ${usedCode}`);
  const account = await withinAttemptLimits(
    submission,
    { secret: 'recoveryCode', email },
    WRONG_CODE,
    async () =>
      (await accounts.recover(email, usedCode, newPassword, recoveryCode)) ??
      accounts.verify(email, newPassword, recoveryCode)
  );
  await attempts.forget(email);
  return { account, recoveryCode, change: 'recovered' };
}
