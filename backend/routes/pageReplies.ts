import { stringify } from 'node:querystring';

import { secondsInMinute } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { firstOffered, LANGUAGE_PARAMETER } from '../../shared/languageTags';
import { LANGUAGE_CODES, type Language } from '../../src/i18n/languages';
import { deviceName } from '../auth/deviceName';
import type { Authorization } from '../auth/oauth';
import { newSecret } from '../auth/secrets';
import { FormProblem, type Outcome, type Submission } from '../auth/submission';
import type { FormView } from '../pages/formPages';
import type { Page } from '../pages/layout';
import { pagePolicy } from '../pages/policy';
import { donePage, problemPage, type PageProblem, type ProblemDetails } from '../pages/resultPages';
import { PASSWORD_LENGTHS, type Wording } from '../pages/wording';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const typedSchema = z
  .object({ email: z.string().optional(), recoveryCode: z.string().optional() })
  .catch({});

function authorizationOf(request: FastifyRequest): Authorization | null {
  return request.getDecorator('authorization');
}

function wordingOf(request: FastifyRequest): Wording {
  return request.getDecorator('wording');
}

export function languageInAddress({ query }: FastifyRequest): Language | undefined {
  return firstOffered([(query as Record<string, unknown>)[LANGUAGE_PARAMETER]], LANGUAGE_CODES);
}

export function queryOf(request: FastifyRequest): string {
  const language = languageInAddress(request);
  const query = stringify({
    ...authorizationOf(request),
    ...(language && { [LANGUAGE_PARAMETER]: language }),
  });
  return query && `?${query}`;
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const policy = pagePolicy(authorizationOf(reply.request)?.redirect_uri);
  return reply
    .header('content-security-policy', policy)
    .type('text/html; charset=utf-8')
    .send(page(wordingOf(reply.request)));
}

export function sendProblemPage(
  reply: FastifyReply,
  problem: PageProblem,
  details: ProblemDetails
): FastifyReply {
  const { t } = wordingOf(reply.request);
  const message = { title: t(`problem.${problem}.title`), text: t(`problem.${problem}.text`) };
  return sendPage(reply, problemPage({ ...message, ...details }));
}

function messagesOf(
  { errors, retryAfterSeconds }: FormProblem,
  { t }: Wording
): FormView['errors'] {
  const minutes = Math.ceil((retryAfterSeconds ?? 0) / secondsInMinute);
  const values = { ...PASSWORD_LENGTHS, count: minutes };
  return Object.fromEntries(
    Object.entries(errors).map(([field, error]) => [field, t(`formProblem.${error}`, values)])
  );
}

export function formView(reply: FastifyReply, problem?: FormProblem): FormView {
  const { request } = reply;
  return {
    csrfToken: reply.generateCsrf(),
    seed: newSecret(),
    query: queryOf(request),
    isFromApp: authorizationOf(request) !== null,
    typed: typedSchema.parse(request.body),
    errors: problem ? messagesOf(problem, wordingOf(request)) : {},
  };
}

/** Runs `submit`, and answers a problem with its form by showing that form again. */
export async function handleForm(
  reply: FastifyReply,
  { accounts, attempts, grants, settings }: Services,
  page: (view: FormView) => Page | Promise<Page>,
  submit: (submission: Submission) => Promise<FastifyReply>
): Promise<FastifyReply> {
  const { body, ip } = reply.request;
  const { signUpsPerHour } = settings;
  try {
    return await submit({ body, ip, accounts, attempts, grants, signUpsPerHour });
  } catch (problem) {
    if (!(problem instanceof FormProblem)) throw problem;
    const { status, retryAfterSeconds } = problem;
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return sendPage(reply.code(status), await page(formView(reply, problem)));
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
    const { t } = wordingOf(reply.request);
    const message = { title: t(`done.${change}.title`), text: t(`done.${change}.text`) };
    const view = { ...formView(reply), ...message, email: account.email };
    return sendPage(reply, donePage({ ...view, recoveryCode, ticket }));
  }
  if (!authorization) throw new Refusal(400, 'No app has asked to be signed in.');
  const device = deviceName(reply.request.headers['user-agent'], authorization.redirect_uri);
  return reply.redirect(await oauth.authorize(authorization, account, device), 303);
}
