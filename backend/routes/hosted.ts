import { stringify } from 'node:querystring';

import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Outcome, Submission } from '../auth/forms';
import { FormProblem, submitAccountChange, submitRecovery, submitSignIn } from '../auth/forms';
import type { Authorization } from '../auth/oauth';
import { accountPage, recoveryPage, signInPage, type FormView } from '../pages/formPages';
import { PATHS } from '../pages/paths';
import { pagePolicy } from '../pages/policy';
import { DEED_WORDING, donePage, PROBLEM_WORDING, problemPage } from '../pages/resultPages';
import { describeIssues, parseOrRefuse } from '../refusal';
import type { Services } from '../services';
import { usesHttps } from '../settings';
import { explain } from './failures';

interface HostedForm {
  path: string;
  page(view: FormView): string;
  submit(submission: Submission): Promise<Outcome>;
}

const FORMS: HostedForm[] = [
  { path: PATHS.signIn, page: signInPage, submit: submitSignIn },
  { path: PATHS.recovery, page: recoveryPage, submit: submitRecovery },
  { path: PATHS.account, page: accountPage, submit: submitAccountChange },
];

/** These also work when no app has asked to be signed in. */
const STANDALONE_PATHS: unknown[] = [PATHS.recovery, PATHS.account];

const typedSchema = z
  .object({ email: z.string().optional(), recoveryCode: z.string().optional() })
  .catch({});
const continueSchema = z.object({ ticket: z.string() });

function authorizationOf(request: FastifyRequest): Authorization | null {
  return request.getDecorator('authorization');
}

function queryOf(request: FastifyRequest): string {
  const authorization = authorizationOf(request);
  return authorization ? `?${stringify(authorization)}` : '';
}

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  const policy = pagePolicy(authorizationOf(reply.request)?.redirect_uri);
  return reply
    .header('content-security-policy', policy)
    .type('text/html; charset=utf-8')
    .send(html);
}

function formView(reply: FastifyReply, errors: FormView['errors'] = {}): FormView {
  const { request } = reply;
  const typed = typedSchema.parse(request.body);
  return { csrfToken: reply.generateCsrf(), query: queryOf(request), typed, errors };
}

function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, description } = explain(error, request);
  const form = FORMS.find(({ path }) => path === request.routeOptions.url);
  const retryUrl = `${form?.path ?? PATHS.signIn}${queryOf(request)}`;
  const wording =
    status === 403
      ? PROBLEM_WORDING.expiredForm
      : { ...PROBLEM_WORDING.other, detail: description };
  sendPage(reply.code(status), problemPage({ ...wording, retryUrl }));
}

/** The pages that a person meets in the browser that the app opens. */
export async function hostedRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { accounts, attempts, grants, oauth } = services;
  const secure = usesHttps(services.settings);

  await app.register(formbody);
  await app.register(cookie);
  await app.register(csrfProtection, {
    // The prefix stops a sibling domain from planting the cookie, but needs HTTPS.
    cookieKey: secure ? '__Host-pause-csrf' : 'pause-csrf',
    cookieOpts: { path: '/', httpOnly: true, sameSite: 'lax', secure },
    logLevel: 'debug',
  });
  app.setErrorHandler(sendProblem);

  app.decorateRequest('authorization', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const isFromApp = request.url.includes('client_id=');
    if (!isFromApp && STANDALONE_PATHS.includes(request.routeOptions.url)) return;
    const { data, error } = oauth.authorizationSchema.safeParse(request.query);
    if (!error) return request.setDecorator('authorization', data);
    // Never a redirect: the address that it would go to is not to be trusted.
    const detail = describeIssues(error);
    return sendPage(reply.code(400), problemPage({ ...PROBLEM_WORDING.badLink, detail }));
  });

  async function finish(reply: FastifyReply, outcome: Outcome): Promise<FastifyReply> {
    const { account, deed, recoveryCode } = outcome;
    const authorization = authorizationOf(reply.request);
    if (deed) {
      const ticket = authorization ? await grants.issue('ticket', account) : undefined;
      const view = { ...formView(reply), ...DEED_WORDING[deed], email: account.email };
      return sendPage(reply, donePage({ ...view, recoveryCode, ticket }));
    }
    if (!authorization) throw new Error('A sign-in reached its end with no app to return to.');
    return reply.redirect(await oauth.authorize(authorization, account, null), 303);
  }

  const guarded = { preValidation: app.csrfProtection };

  for (const { path, page, submit } of FORMS) {
    app.get(path, (_request, reply) => sendPage(reply, page(formView(reply))));

    app.post(path, guarded, async ({ body, ip }, reply) => {
      try {
        return await finish(reply, await submit({ body, ip, accounts, attempts }));
      } catch (problem) {
        if (!(problem instanceof FormProblem)) throw problem;
        const { errors, retryAfterSeconds } = problem;
        if (retryAfterSeconds) reply.code(429).header('retry-after', retryAfterSeconds);
        else reply.code(400);
        return sendPage(reply, page(formView(reply, errors)));
      }
    });
  }

  app.post(PATHS.continue, guarded, async (request, reply) => {
    const { ticket } = parseOrRefuse(continueSchema, request.body);
    const grant = await grants.find('ticket', ticket);
    if (grant && (await grants.revoke('ticket', ticket))) return finish(reply, grant);
    const retryUrl = `${PATHS.signIn}${queryOf(request)}`;
    return sendPage(reply.code(400), problemPage({ ...PROBLEM_WORDING.expiredTicket, retryUrl }));
  });
}
