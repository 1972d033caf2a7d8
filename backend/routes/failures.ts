import { STATUS_CODES } from 'node:http';

import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

type Thrown = Error & { statusCode?: number; code?: unknown };

export interface Failure {
  status: number;
  /** A name for programs, such as `bad_request` or OAuth's `invalid_grant`. */
  error: string;
  description: string;
}

function failureOf(status: number, description: string): Failure {
  const error = String(STATUS_CODES[status]).toLowerCase().replaceAll(' ', '_');
  return { status, error, description };
}

/** Logs chosen fields only: a database error's others, and a request's address, can quote users. */
export function logFault(request: FastifyRequest, { code, stack }: Thrown): void {
  request.log.error({ route: `${request.method} ${request.routeOptions.url}`, code, stack });
}

/** Says what the caller did wrong. The server's own faults are logged instead of told. */
export function explain(thrown: Thrown, request: FastifyRequest): Failure {
  if (thrown instanceof OAuth2Server.OAuthError) {
    if (thrown.inner) return explain(thrown.inner, request);
    const { code: status, name: error, message: description } = thrown;
    if (status < 500) return { status, error, description };
  } else if (thrown.statusCode && thrown.statusCode < 500) {
    const limit = request.routeOptions.bodyLimit;
    const isTooLarge = thrown.statusCode === 413;
    const description = isTooLarge ? `The body can be at most ${limit} bytes.` : thrown.message;
    return failureOf(thrown.statusCode, description);
  }
  logFault(request, thrown);
  return failureOf(500, 'Something went wrong on the server. Try again in a moment.');
}

export function sendFailure(thrown: Thrown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, error, description } = explain(thrown, request);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const details = thrown instanceof Refusal ? thrown.details : {};
  reply.code(status).send({ error, error_description: description, ...details });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendFailure(new Refusal(404, 'There is nothing at this address.'), request, reply);
}
