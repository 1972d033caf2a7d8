import { isIP } from 'node:net';

import * as z from 'zod';

export type Environment = Record<string, string | undefined>;

export interface ServerSettings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  /** An origin, with no trailing slash. */
  publicUrl: string | null;
  trustedProxies: string[];
  extraRedirectUris: string[];
  /** From one network. 0 closes sign-up. */
  signUpsPerHour: number;
  restoreId: string | null;
}

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function listOf(isValid: (item: string) => boolean, error: string): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine((items) => items.every(isValid), error);
}

function isProxyAddress(text: string): boolean {
  const isRange = z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success;
  return NAMED_RANGES.includes(text) || isIP(text) !== 0 || (isRange && !text.endsWith('/0'));
}

function isRedirectUri(text: string): boolean {
  return /^[a-z][a-z\d+.-]+:\/\/[^\s#*;]+$/.test(text) && URL.canParse(text);
}

function isWebOrigin(text: string): boolean {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) return false;
  const { href, origin } = new URL(text);
  return href === `${origin}/`;
}

const environmentSchema = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'a number from 0 to 65535')
    .transform(Number)
    .default(4000),
  HOST: z
    .string()
    .refine(
      (text) => isIP(text) !== 0 || z.regexes.hostname.test(text),
      'an IP address or a host name, such as 0.0.0.0'
    )
    .default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'a PostgreSQL address, such as postgres://user:password@host/name'
    )
    .optional(),
  PUBLIC_URL: z
    .string()
    .refine(isWebOrigin, 'an http or https address with no path, such as https://pause.example.com')
    .transform((text) => new URL(text).origin)
    .optional(),
  TRUST_PROXY: listOf(
    isProxyAddress,
    `the proxies' addresses or ranges, separated by commas, such as 10.0.0.0/8 or loopback`
  ).default([]),
  EXTRA_REDIRECT_URIS: listOf(
    isRedirectUri,
    'whole addresses, separated by commas, such as exp://192.168.1.5:8081/--/auth/callback'
  ).default([]),
  SIGN_UPS_PER_HOUR: z
    .string()
    .regex(/^\d{1,9}$/, 'a whole number, or 0 to close sign-up')
    .transform(Number)
    .default(50),
  RESTORE_ID: z.string().optional(),
});

/** Throws one error that names every wrong setting. It quotes no value, as one may be a secret. */
export function readSettings(env: Environment, defaultDataDir: string): ServerSettings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(
      ({ path, message }) => `${path.join('.')} must be ${message}`
    );
    throw new Error(problems.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR ?? defaultDataDir,
    databaseUrl: data.DATABASE_URL ?? null,
    publicUrl: data.PUBLIC_URL ?? null,
    trustedProxies: data.TRUST_PROXY,
    extraRedirectUris: data.EXTRA_REDIRECT_URIS,
    signUpsPerHour: data.SIGN_UPS_PER_HOUR,
    restoreId: data.RESTORE_ID ?? null,
  };
}

export function usesHttps(settings: ServerSettings): boolean {
  return settings.publicUrl?.startsWith('https:') ?? false;
}
