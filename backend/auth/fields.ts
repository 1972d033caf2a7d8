import { domainToUnicode } from 'node:url';

import * as z from 'zod';

import { visibleLength } from '../../shared/text';
import { newSecret } from './secrets';
import type { FormError } from './submission';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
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

function requiredText(error: FormError, normalize: (typed: string) => string): z.ZodString {
  return z.string({ error }).overwrite(normalize).min(1, { error, abort: true });
}

// Keyboards differ in how they spell an accented letter.
const normalizePassword = (typed: string): string => typed.normalize('NFKC');

export const emailField = requiredText('emailRequired', normalizeEmail).refine(
  (email) => email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email),
  'notAnEmail' satisfies FormError
);

export const passwordField = requiredText('passwordRequired', normalizePassword);

export const newPasswordField = requiredText('newPasswordRequired', normalizePassword)
  .refine(
    (password) => visibleLength(password) >= MIN_PASSWORD_LENGTH,
    'passwordTooShort' satisfies FormError
  )
  .refine(
    (password) => visibleLength(password) <= MAX_PASSWORD_LENGTH,
    'passwordTooLong' satisfies FormError
  );

export const recoveryCodeField = requiredText('codeRequired', (code) => code.trim());

export const seedField = z.base64url().length(newSecret().length).catch(newSecret);
