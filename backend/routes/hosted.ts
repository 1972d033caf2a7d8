import accepts from '@fastify/accepts';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { languageFor } from '../../src/i18n/languages';
import { submitRecovery, submitSignIn } from '../auth/forms';
import { recoveryPage, signInPage, type FormView } from '../pages/formPages';
import { PATHS } from '../pages/paths';
import { loadWordings } from '../pages/wording';
import { describeIssues, parseOrRefuse } from '../refusal';
import type { Services } from '../services';
import { usesHttps } from '../settings';
import { accountPageRoutes } from './accountPages';
import { explain } from './failures';
import {
  formView,
  handleForm,
  languageInAddress,
  queryOf,
  sendOutcome,
  sendPage,
  sendProblemPage,
} from './pageReplies';

/** These also work when no app has asked to be signed in. */
const STANDALONE_PATHS: unknown[] = [PATHS.recovery, PATHS.account, PATHS.manage];

const continueSchema = z.object({ ticket: z.string() });

/** Some proxies write `192.0.2.1:5678` or `[2001:db8::1]:5678`, which match no address or range. */
function withoutPorts(forwardedFor: string): string {
  return forwardedFor.replace(/(\.\d+):\d+|\[([^\]]*)\](?::\d+)?/g, '$1$2');
}

function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, description } = explain(error, request);
  const { url } = request.routeOptions;
  const retryUrl = `${STANDALONE_PATHS.includes(url) ? url : PATHS.signIn}${queryOf(request)}`;
  if (status === 403) sendProblemPage(reply.code(status), 'expiredForm', { retryUrl });
  else sendProblemPage(reply.code(status), 'other', { retryUrl, detail: description });
}

/** The pages that a person meets in the browser that the app opens. */
export async function hostedRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { grants, oauth, settings } = services;
  const secure = usesHttps(settings);

  const wordingIn = await loadWordings();

  await app.register(accepts);
  await app.register(formbody);
  await app.register(cookie);
  await app.register(csrfProtection, {
    // The prefix stops a sibling domain from planting the cookie, but needs HTTPS.
    cookieKey: secure ? '__Host-pause-csrf' : 'pause-csrf',
    cookieOpts: { path: '/', httpOnly: true, sameSite: 'lax', secure },
    logLevel: 'debug',
  });
  app.setErrorHandler(sendProblem);

  // Worked out when asked for, as a request can be refused before any hook here has run.
  app.decorateRequest('wording', {
    getter(this: FastifyRequest) {
      return wordingIn(languageInAddress(this) ?? languageFor(this.languages()));
    },
  });
  app.decorateRequest('authorization', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const forwardedFor = request.raw.headers['x-forwarded-for'];
    if (forwardedFor) request.raw.headers['x-forwarded-for'] = withoutPorts(String(forwardedFor));

    const isFromApp = request.url.includes('client_id=');
    if (!isFromApp && STANDALONE_PATHS.includes(request.routeOptions.url)) return;
    const { data, error } = oauth.authorizationSchema.safeParse(request.query);
    if (!error) return request.setDecorator('authorization', data);
    // Never a redirect: the address that it would go to is not to be trusted.
    const detail = describeIssues(error);
    return sendProblemPage(reply.code(400), 'badLink', { detail });
  });

  await app.register(accountPageRoutes, services);

  const guarded = { preValidation: app.csrfProtection };
  const canSignUp = settings.signUpsPerHour > 0;
  const forms = [
    {
      path: PATHS.signIn,
      page: (view: FormView) => signInPage({ ...view, canSignUp }),
      submit: submitSignIn,
    },
    { path: PATHS.recovery, page: recoveryPage, submit: submitRecovery },
  ];

  for (const { path, page, submit } of forms) {
    app.get(path, (_request, reply) => sendPage(reply, page(formView(reply))));

    app.post(path, guarded, (_request, reply) =>
      handleForm(reply, services, page, async (submission) =>
        sendOutcome(reply, services, await submit(submission))
      )
    );
  }

  app.post(PATHS.continue, guarded, async (request, reply) => {
    const { ticket } = parseOrRefuse(continueSchema, request.body);
    const grant = await grants.find('ticket', ticket);
    if (grant && (await grants.revoke('ticket', ticket)))
      return sendOutcome(reply, services, grant);
    const retryUrl = `${PATHS.signIn}${queryOf(request)}`;
    return sendProblemPage(reply.code(400), 'expiredTicket', { retryUrl });
  });
}
