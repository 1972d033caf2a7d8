import { createHash, createHmac, randomBytes } from 'node:crypto';

// Crockford's base 32, which leaves out the letters that look like digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_GROUPS = 5;
const GROUP_LENGTH = 4;

/** For secrets that the server drew at random, which need no slow hash. */
export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** 100 bits of a random seed, such as `7GQ4-XN2B-0KZD-M9TA-HC5W`. Each use has its own `context`. */
export function recoveryCodeFrom(seed: string, context: string): string {
  const bytes = createHmac('sha256', seed).update(context).digest();
  const characters = [...bytes].map((byte) => ALPHABET.charAt(byte % ALPHABET.length));
  const group = (): string => characters.splice(0, GROUP_LENGTH).join('');
  return Array.from({ length: RECOVERY_GROUPS }, group).join('-');
}

/** Forgives what copying by hand does to a code: case, spacing, and O, I or L for a digit. */
export function digestRecoveryCode(typed: string): string {
  const bare = typed.toUpperCase().replace(/[^\dA-Z]/g, '');
  return digest(bare.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
