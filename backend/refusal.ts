import type * as z from 'zod';

/** A request that the server declines, with a message that is safe to send back. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string
  ) {
    super(message);
  }
}

export function signInRequired(): Refusal {
  return new Refusal(401, 'Sign in again: the token is missing, expired or revoked.');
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
