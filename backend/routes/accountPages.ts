import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { Account } from '../auth/accounts';
import { submitCredentials } from '../auth/forms';
import { submitManagement } from '../auth/manageForm';
import { FormProblem } from '../auth/submission';
import { accountPage, type FormView } from '../pages/formPages';
import type { Page } from '../pages/layout';
import { managePage, viewOfDevice } from '../pages/managePage';
import { PATHS } from '../pages/paths';
import type { Services } from '../services';
import { formView, handleForm, queryOf, sendOutcome, sendPage } from './pageReplies';

const sessionSchema = z.object({ session: z.string() }).catch({ session: '' });

const SESSION_ENDED = new FormProblem({ form: 'sessionEnded' });

/** The password first, then the devices and what can be changed. */
export async function accountPageRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { clock, grants } = services;
  const guarded = { preValidation: app.csrfProtection };

  async function drawAccount(
    view: FormView & { hasSignedOutDevice?: boolean },
    account: Account,
    session: string
  ): Promise<Page> {
    const signedIn = await grants.devicesOf(account);
    return (wording) => {
      const devices = signedIn.map((device) => viewOfDevice(device, clock(), wording));
      return managePage({ ...view, email: account.email, session, devices })(wording);
    };
  }

  app.get(PATHS.account, (_request, reply) => sendPage(reply, accountPage(formView(reply))));

  app.post(PATHS.account, guarded, (_request, reply) =>
    handleForm(reply, services, accountPage, async (submission) => {
      const account = await submitCredentials(submission);
      const session = await grants.issue('session', account);
      return sendPage(reply, await drawAccount(formView(reply), account, session));
    })
  );

  app.get(PATHS.manage, (request, reply) => reply.redirect(PATHS.account + queryOf(request)));

  app.post(PATHS.manage, guarded, async (request, reply) => {
    const { session } = sessionSchema.parse(request.body);
    const grant = await grants.find('session', session);
    if (!grant) return sendPage(reply.code(400), accountPage(formView(reply, SESSION_ENDED)));

    const page = (view: FormView): Promise<Page> => drawAccount(view, grant.account, session);
    return handleForm(reply, services, page, async (submission) => {
      const outcome = await submitManagement(submission, grant.account);
      if (outcome !== 'deviceSignedOut') return sendOutcome(reply, services, outcome);
      const view = { ...formView(reply), hasSignedOutDevice: true };
      return sendPage(reply, await page(view));
    });
  });
}
