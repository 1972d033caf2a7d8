import { stringify } from 'node:querystring';

import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { deviceName } from '../auth/deviceName';
import type { Authorization } from '../auth/oauth';
import { newSecret } from '../auth/secrets';
import { FormProblem, type FormErrors, type Outcome, type Submission } from '../auth/submission';
import type { FormView } from '../pages/formPages';
import { pagePolicy } from '../pages/policy';
import { CHANGE_WORDING, donePage } from '../pages/resultPages';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const typedSchema = z
  .object({ email: z.string().optional(), recoveryCode: z.string().optional() })
  .catch({});

function authorizationOf(request: FastifyRequest): Authorization | null {
  return request.getDecorator('authorization');
}

export function queryOf(request: FastifyRequest): string {
  const authorization = authorizationOf(request);
  return authorization ? `?${stringify(authorization)}` : '';
}

export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  const policy = pagePolicy(authorizationOf(reply.request)?.redirect_uri);
  return reply
    .header('content-security-policy', policy)
    .type('text/html; charset=utf-8')
    .send(html);
}

export function formView(reply: FastifyReply, errors: FormErrors = {}): FormView {
  const { request } = reply;
  return {
    csrfToken: reply.generateCsrf(),
    seed: newSecret(),
    query: queryOf(request),
    typed: typedSchema.parse(request.body),
    errors,
  };
}

/** Runs `submit`, and answers a problem with its form by showing that form again. */
export async function handleForm(
  reply: FastifyReply,
  { accounts, attempts, grants, settings }: Services,
  page: (view: FormView) => string | Promise<string>,
  submit: (submission: Submission) => Promise<FastifyReply>
): Promise<FastifyReply> {
  const { body, ip } = reply.request;
  const { signUpsPerHour } = settings;
  try {
    return await submit({ body, ip, accounts, attempts, grants, signUpsPerHour });
  } catch (problem) {
    if (!(problem instanceof FormProblem)) throw problem;
    const { errors, status, retryAfterSeconds } = problem;
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return sendPage(reply.code(status), await page(formView(reply, errors)));
  }
}

/** Says what was changed, or goes back to the app. */
export async function sendOutcome(
  reply: FastifyReply,
  { grants, oauth }: Services,
  { account, change, recoveryCode }: Outcome
): Promise<FastifyReply> {
  const authorization = authorizationOf(reply.request);
  if (change) {
    const ticket = authorization ? await grants.issue('ticket', account) : undefined;
    const view = { ...formView(reply), ...CHANGE_WORDING[change], email: account.email };
    return sendPage(reply, donePage({ ...view, recoveryCode, ticket }));
  }
  if (!authorization) throw new Refusal(400, 'No app has asked to be signed in.');
  const device = deviceName(reply.request.headers['user-agent'], authorization.redirect_uri);
  return reply.redirect(await oauth.authorize(authorization, account, device), 303);
}
