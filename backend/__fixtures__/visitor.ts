import { createHash, randomBytes } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { CALLBACK_PATH, CLIENT_ID, LINK_SCHEME } from '../../shared/api/oauth';
import { tokenAnswerSchema, type TokenAnswer } from '../../shared/api/wire';

export const PHONE_REDIRECT = `${LINK_SCHEME}://${CALLBACK_PATH}`;

/** An app to `inject` into, or the origin of a running server. */
export type Target = FastifyInstance | string;

type Fields = Record<string, string>;

export interface Answer {
  status: number;
  headers: Record<string, string | undefined>;
  text: string;
}

/** A GET, or with `form` a form-encoded POST. Redirects are not followed. */
export async function send(
  target: Target,
  url: string,
  form?: Fields,
  extraHeaders: Fields = {}
): Promise<Answer> {
  const method = form ? 'POST' : 'GET';
  const body = form && new URLSearchParams(form).toString();
  const headers = {
    ...(form && { 'content-type': 'application/x-www-form-urlencoded' }),
    ...extraHeaders,
  };
  if (typeof target === 'string') {
    const response = await fetch(`${target}${url}`, { method, headers, body, redirect: 'manual' });
    const text = await response.text();
    return { status: response.status, headers: Object.fromEntries(response.headers), text };
  }
  const response = await target.inject({ method, url, headers, body });
  const entries = Object.entries(response.headers).map(([name, value]) => [name, String(value)]);
  return { status: response.statusCode, headers: Object.fromEntries(entries), text: response.body };
}

function decodeEntities(html: string): string {
  return html
    .replace(/&#x(\w+);/g, (_entity, hex: string) => String.fromCodePoint(parseInt(hex, 16)))
    .replaceAll('&amp;', '&');
}

/** A browser with no script: it keeps its cookie, and posts the form on the page it is on. */
export class Visitor {
  page: Answer = { status: 0, headers: {}, text: '' };

  constructor(
    private readonly target: Target,
    private readonly headers: Fields = {}
  ) {}

  async open(url: string, form?: Fields): Promise<Answer> {
    this.page = await send(this.target, url, form, this.headers);
    const cookie = this.page.headers['set-cookie']?.split(';')[0];
    if (cookie) this.headers.cookie = cookie;
    return this.page;
  }

  submit(fields: Fields = {}): Promise<Answer> {
    const action = this.read(/<form [^>]*action="([^"]*)"/);
    if (!action) throw new Error(`No form on this page (${this.page.status}): ${this.heading}`);
    const hidden = [...this.page.text.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
    const values = Object.fromEntries(hidden.map(([, name, value]) => [name, value]));
    return this.open(action, { ...values, ...fields });
  }

  get heading(): string | undefined {
    return this.read(/<h1>(.*)<\/h1>/);
  }

  get recoveryCode(): string | undefined {
    return this.read(/id="recovery-code"[^>]*>([^<]*)/);
  }

  typedIn(field: string): string | undefined {
    return this.read(new RegExp(`<input id="${field}"[^>]* value="([^"]*)"`));
  }

  errorBeside(field: string): string | undefined {
    return this.read(new RegExp(`id="${field}-note" class="small error"[^>]*>([^<]*)`));
  }

  private read(pattern: RegExp): string | undefined {
    const found = pattern.exec(this.page.text)?.[1];
    return found && decodeEntities(found);
  }
}

/** The app's side of one sign-in. */
export class Flow {
  readonly verifier = randomBytes(32).toString('base64url');
  readonly params: Fields;

  constructor(overrides: Fields = {}) {
    this.params = {
      client_id: CLIENT_ID,
      response_type: 'code',
      redirect_uri: PHONE_REDIRECT,
      code_challenge: createHash('sha256').update(this.verifier).digest('base64url'),
      code_challenge_method: 'S256',
      state: 'a state & more',
      ...overrides,
    };
  }

  url(path = '/auth/authorize'): string {
    return `${path}?${new URLSearchParams(this.params)}`;
  }

  /** The body of `POST /auth/token`, given where the page sent the browser. */
  tokenForm(location: string | undefined): Fields {
    const code = location && new URL(location).searchParams.get('code');
    if (!code) throw new Error(`The page sent back no code: ${location}`);
    return {
      grant_type: 'authorization_code',
      client_id: CLIENT_ID,
      redirect_uri: String(this.params.redirect_uri),
      code_verifier: this.verifier,
      code,
    };
  }

  async exchange(target: Target, location: string | undefined): Promise<TokenAnswer> {
    const { text } = await send(target, '/auth/token', this.tokenForm(location));
    return tokenAnswerSchema.parse(JSON.parse(text));
  }
}

export interface Credentials {
  email: string;
  password: string;
}

export interface SignedIn extends TokenAnswer {
  headers: { authorization: string };
  /** Only for a new account. */
  recoveryCode: string | undefined;
}

/** Goes through the real page and the real exchange, argon2 included. */
export async function signInThroughPage(
  target: Target,
  credentials: Credentials,
  intent: 'sign-in' | 'create' = 'sign-in'
): Promise<SignedIn> {
  const flow = new Flow();
  const visitor = new Visitor(target);
  await visitor.open(flow.url());
  await visitor.submit({ ...credentials, intent });
  const { recoveryCode } = visitor;
  if (recoveryCode) await visitor.submit();
  const answer = await flow.exchange(target, visitor.page.headers.location);
  return { ...answer, recoveryCode, headers: { authorization: `Bearer ${answer.access_token}` } };
}
