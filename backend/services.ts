import type { Accounts } from './auth/accounts';
import type { Attempts } from './auth/attempts';
import type { Grants } from './auth/grants';
import type { OAuth } from './auth/oauth';
import type { Clock } from './clock';
import type { Database } from './db/tables';
import type { HealthCheck } from './health';
import type { ServerSettings } from './settings';
import type { Backups } from './sync/backups';

/** What the routes are given. Whatever other processes must know is in the database. */
export interface Services {
  db: Database;
  settings: ServerSettings;
  clock: Clock;
  accounts: Accounts;
  attempts: Attempts;
  grants: Grants;
  oauth: OAuth;
  backups: Backups;
  health: HealthCheck;
}
