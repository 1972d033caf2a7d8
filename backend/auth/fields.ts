import { domainToUnicode } from 'node:url';

import * as z from 'zod';

import { visibleLength } from '../../shared/text';
import { newSecret } from './secrets';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const EMAIL = /^[^@\p{C}]+@[^@\p{C}.]+(\.[^@\p{C}.]+)+$/u;

/** One spelling for each address, whatever case, spaces or invisible marks came with it. */
function normalizeEmail(typed: string): string {
  return (
    typed
      .normalize('NFKC')
      .replace(/[\s\p{Cf}]/gu, '')
      .toLowerCase()
      // Chrome sends an accented domain as punycode, and Safari does not.
      .replace(/(?<=[@.])xn--[\da-z-]+/g, (label) => domainToUnicode(label) || label)
  );
}

/**
 * What makes two emails one account. Lower case is not enough: it leaves `İ` a dot of its own, and
 * turns the capitals of `ı`, `ß` and `ς` into other letters.
 */
export function emailKey(email: string): string {
  return email.toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
}

function requiredText(error: string, normalize: (typed: string) => string): z.ZodString {
  return z.string({ error }).overwrite(normalize).min(1, { error, abort: true });
}

// Keyboards differ in how they spell an accented letter.
const normalizePassword = (typed: string): string => typed.normalize('NFKC');

export const emailField = requiredText('Enter your email.', normalizeEmail).refine(
  (email) => email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email),
  'Enter an email like name@example.com.'
);

export const passwordField = requiredText('Enter your password.', normalizePassword);

export const newPasswordField = requiredText('Choose a password.', normalizePassword)
  .refine(
    (password) => visibleLength(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`
  )
  .refine(
    (password) => visibleLength(password) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`
  );

export const recoveryCodeField = requiredText('Enter your recovery code.', (code) => code.trim());

export const seedField = z.base64url().length(newSecret().length).catch(newSecret);
