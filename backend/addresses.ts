import { isIPv6 } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { CALLBACK_PATH, LINK_SCHEME } from '../shared/api/oauth';
import type { ServerSettings } from './settings';

const HOSTS_THAT_SERVE_LOOPBACK = ['127.0.0.1', 'localhost', '0.0.0.0', '::'];

/** Where a browser finds this server, best first. Never read from a request, which can lie. */
export function ownOrigins(app: FastifyInstance, settings: ServerSettings): [string, ...string[]] {
  if (settings.publicUrl) return [settings.publicUrl];
  const bound = app.server.address();
  const port = bound && typeof bound === 'object' ? bound.port : settings.port;
  const originOf = (host: string): string =>
    new URL(`http://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;
  return HOSTS_THAT_SERVE_LOOPBACK.includes(settings.host)
    ? [originOf('localhost'), originOf('127.0.0.1')]
    : [originOf(settings.host)];
}

/** The only places that a sign-in may return to. */
export function redirectUris(app: FastifyInstance, settings: ServerSettings): string[] {
  return [
    ...ownOrigins(app, settings).map((origin) => `${origin}/${CALLBACK_PATH}`),
    `${LINK_SCHEME}://${CALLBACK_PATH}`,
    ...settings.extraRedirectUris,
  ];
}
