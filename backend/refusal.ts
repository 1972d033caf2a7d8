import type * as z from 'zod';

import type { IsoTime } from '../shared/records';

/** A request that the server declines, with a message that is safe to send back. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    /** Further fields for the answer. */
    readonly details: object = {}
  ) {
    super(message);
  }
}

export function signInRequired(): Refusal {
  return new Refusal(401, 'Sign in again: the token is missing, expired or revoked.');
}

export function accountDeleted(wipedAt: IsoTime | null): Refusal {
  return new Refusal(401, 'This account has been deleted.', { accountDeleted: { wipedAt } });
}

export function stalePush(): Refusal {
  return new Refusal(409, 'The backup has changed after `since`. Pull, then push again.');
}

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Refusal(400, describeIssues(error));
  return data;
}
