import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';

import type { Clock } from '../clock';
import type { Database } from '../db/tables';
import { emailKey } from './fields';
import { digest } from './secrets';

export const ATTEMPT_WINDOW = 15 * millisecondsInMinute;

export const ATTEMPT_LIMITS = {
  /** High, because a carrier can put thousands of phones behind one address. */
  perNetwork: 300,
  perEmailAndNetwork: 10,
  /** Above the last, so that one stranger cannot lock an owner out. */
  perEmail: 50,
};

export interface Attempt {
  /** Counted apart, so that someone who has mistyped a password too often can still reset it. */
  secret: 'password' | 'recoveryCode';
  email: string;
  ip: string;
}

/** Counts tries at a password or a recovery code in the database, which all processes share. */
export interface Attempts {
  /**
   * Call before checking the secret, so that parallel guesses are counted too.
   * Gives the milliseconds to wait, or 0 if the attempt may go ahead.
   */
  admit(attempt: Attempt): Promise<number>;
  /** The same for a new account, of which a network may make `perHour`. */
  admitSignUp(ip: string, perHour: number): Promise<number>;
  /** Takes back an attempt that proved right, and the mistypes that led up to it. */
  forgive(attempt: Attempt): Promise<void>;
  forget(email: string): Promise<void>;
  dropExpired(): Promise<void>;
}

/** An IPv6 customer holds a whole /64, so its addresses count as one. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (!(address instanceof ipaddr.IPv6)) return address.toString();
  return address.toNormalizedString().split(':', 4).join(':');
}

interface Counter {
  hash: string;
  email_hash: string | null;
}

function countersOf({ secret, email, ip }: Attempt): Record<keyof typeof ATTEMPT_LIMITS, Counter> {
  const network = networkOf(ip);
  const key = emailKey(email);
  const email_hash = digest(key);
  return {
    perNetwork: { hash: digest(`network ${network}`), email_hash: null },
    perEmailAndNetwork: { hash: digest(`${secret} ${key} ${network}`), email_hash },
    perEmail: { hash: digest(`${secret} ${key}`), email_hash },
  };
}

export function createAttempts(db: Database, clock: Clock): Attempts {
  async function count(counter: Counter, limit: number, window = ATTEMPT_WINDOW): Promise<number> {
    const now = clock();
    const row = await db
      .insertInto('attempts')
      .values({ ...counter, count: 1, expires_at: now + window })
      .onConflict((conflict) =>
        conflict.column('hash').doUpdateSet((eb) => {
          const ifExpired = eb.case().when('attempts.expires_at', '<=', now);
          return {
            count: ifExpired
              .then(1)
              .else(eb('attempts.count', '+', 1))
              .end(),
            expires_at: ifExpired
              .then(eb.ref('excluded.expires_at'))
              .else(eb.ref('attempts.expires_at'))
              .end(),
          };
        })
      )
      .returning(['count', 'expires_at'])
      .executeTakeFirstOrThrow();
    return row.count > limit ? row.expires_at - now : 0;
  }

  return {
    async admit(attempt) {
      const counters = countersOf(attempt);
      // An attempt that one counter refuses does not use up the next.
      return (
        (await count(counters.perNetwork, ATTEMPT_LIMITS.perNetwork)) ||
        (await count(counters.perEmailAndNetwork, ATTEMPT_LIMITS.perEmailAndNetwork)) ||
        (await count(counters.perEmail, ATTEMPT_LIMITS.perEmail))
      );
    },

    admitSignUp(ip, perHour) {
      const counter = { hash: digest(`sign-ups ${networkOf(ip)}`), email_hash: null };
      return count(counter, perHour, millisecondsInHour);
    },

    async forgive(attempt) {
      const { perEmailAndNetwork, perEmail } = countersOf(attempt);
      await db.deleteFrom('attempts').where('hash', '=', perEmailAndNetwork.hash).execute();
      await db
        .updateTable('attempts')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('hash', '=', perEmail.hash)
        .execute();
    },

    async forget(email) {
      await db
        .deleteFrom('attempts')
        .where('email_hash', '=', digest(emailKey(email)))
        .execute();
    },

    async dropExpired() {
      await db.deleteFrom('attempts').where('expires_at', '<=', clock()).execute();
    },
  };
}
