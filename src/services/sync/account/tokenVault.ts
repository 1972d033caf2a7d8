import type { Secrets } from '../../device/secrets';

const SECRET = 'backup-tokens';

export interface HeldToken {
  userId: string;
  token: string;
}

/**
 * The token in use, and earlier ones that wait to deliver a wipe or to be revoked. Each is kept
 * with its account, so a keychain and records from different days cannot be mismatched.
 */
export interface TokenVault {
  all(): Promise<HeldToken[]>;
  newestFor(userId: string): Promise<string | undefined>;
  add(held: HeldToken): Promise<void>;
  drop(token: string): Promise<void>;
  clear(): Promise<void>;
}

export function createTokenVault(secrets: Secrets): TokenVault {
  const all = async (): Promise<HeldToken[]> => JSON.parse((await secrets.read(SECRET)) ?? '[]');
  const keep = (tokens: HeldToken[]): Promise<void> =>
    tokens.length > 0 ? secrets.write(SECRET, JSON.stringify(tokens)) : secrets.remove(SECRET);

  return {
    all,
    newestFor: async (userId) => (await all()).find((held) => held.userId === userId)?.token,
    add: async (held) => keep([held, ...(await all())]),
    drop: async (token) => keep((await all()).filter((held) => held.token !== token)),
    clear: () => keep([]),
  };
}
