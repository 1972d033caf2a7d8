import * as z from 'zod';

import type { Account } from './accounts';
import { newPasswordField, seedField } from './fields';
import { recoveryCodeFrom } from './secrets';
import { FormProblem, NO_INTENT, readForm, type Outcome, type Submission } from './submission';

const manageSchema = z.discriminatedUnion(
  'intent',
  [
    z.object({ intent: z.literal('change-password'), newPassword: newPasswordField }),
    z.object({ intent: z.literal('replace-code'), seed: seedField }),
    z.object({ intent: z.literal('sign-out-device'), device: z.base64url(NO_INTENT) }),
    z.object({ intent: z.enum(['sign-out', 'continue']) }),
  ],
  NO_INTENT
);

function unlessOvertaken(account: Account | null): Account {
  if (account) return account;
  throw new FormProblem({ form: 'overtaken' });
}

/** For someone who has just entered their password. */
export async function submitManagement(
  { accounts, body, grants }: Submission,
  account: Account
): Promise<Outcome | 'deviceSignedOut'> {
  const form = readForm(manageSchema, body);
  switch (form.intent) {
    case 'change-password': {
      const changed = await accounts.changePassword(account, form.newPassword);
      return { account: unlessOvertaken(changed), change: 'passwordChanged' };
    }
    case 'replace-code': {
      const recoveryCode = recoveryCodeFrom(form.seed, account.id);
      const changed = await accounts.replaceRecoveryCode(account, recoveryCode);
      return { account: unlessOvertaken(changed), recoveryCode, change: 'codeReplaced' };
    }
    case 'sign-out':
      return { account: unlessOvertaken(await accounts.endSignIns(account)), change: 'signedOut' };
    case 'sign-out-device':
      await grants.signOut(account, form.device);
      return 'deviceSignedOut';
    case 'continue':
      return { account };
  }
}
