import type { IsoTime } from '../../../../shared/records';
import { toIso } from '../../../../shared/time';
import type { Changes } from '../../../../shared/api/wire';
import {
  REQUEST_TIMEOUT_MS,
  SignInRequired,
  type AuthCode,
  type Caller,
  type Position,
  type SyncApi,
} from '../transport/syncApi';
import type { MemoryCloud } from './memoryCloud';

export type CallName = keyof SyncApi;

/** With `answerLost`, the server acts on the call and the device never hears. */
export type Failure = 'unreachable' | 'answerLost' | 401;

const overTheWire = <Value>(value: Value): Value => value && JSON.parse(JSON.stringify(value));

/** One device's connection to a `MemoryCloud`. It can be set to delay, fail or answer 401. */
export class MemorySyncApi implements SyncApi {
  /** How long an answer takes. The server has acted by then. */
  delayMs = 0;
  /** Adds the time that a push's body takes to go up. The server acts only once it is there. */
  uploadBytesPerSecond = Infinity;
  failure: Failure | null = null;
  /** Limits the delay and the failure to one kind of call. */
  only: CallName | null = null;
  /** Lets an answer arrive although its request was aborted, as one already on its way does. */
  ignoresAbort = false;
  calls: CallName[] = [];
  pushes: Changes[] = [];

  constructor(private readonly cloud: MemoryCloud) {}

  exchangeCode({ code }: AuthCode) {
    return this.call('exchangeCode', undefined, () => this.cloud.exchange(code));
  }

  pull({ since }: Position, { token, signal }: Caller) {
    return this.call('pull', signal, () => this.cloud.backupFor(token).pull(since));
  }

  async push(changes: Changes, { token, signal }: Caller) {
    this.pushes.push(changes);
    const uploadMs = (1_000 * JSON.stringify(changes).length) / this.uploadBytesPerSecond;
    if (uploadMs > 0) await this.wait(uploadMs, signal);
    return this.call('push', signal, () => this.cloud.backupFor(token).push(overTheWire(changes)));
  }

  deleteAll(before: IsoTime, { token, signal }: Caller) {
    return this.call('deleteAll', signal, () => this.cloud.backupFor(token).wipe(before));
  }

  countRecords({ token, signal }: Caller) {
    return this.call('countRecords', signal, () => {
      const { urges, categories } = this.cloud.backupFor(token);
      return urges.length + categories.length;
    });
  }

  deleteAccount({ token, signal }: Caller) {
    return this.call('deleteAccount', signal, () => this.cloud.deleteAccount(token));
  }

  revoke({ token, signal }: Caller) {
    return this.call('revoke', signal, () => void this.cloud.tokens.delete(token));
  }

  serverNow(signal?: AbortSignal) {
    return this.call('serverNow', signal, () => toIso(this.cloud.now()));
  }

  private async call<Answer>(name: CallName, signal: AbortSignal | undefined, serve: () => Answer) {
    if (signal?.aborted) throw new Error('Aborted');
    this.calls.push(name);
    const { failure = null, delayMs = 0 } = (this.only ?? name) === name ? this : {};
    if (failure === 'unreachable') throw new Error('Network Error');
    if (failure === 401) throw new SignInRequired();
    const answer = overTheWire(serve());
    if (failure === 'answerLost') throw new Error('Network Error');
    if (delayMs > 0) await this.wait(delayMs, this.ignoresAbort ? undefined : signal);
    return answer;
  }

  private wait(delayMs: number, signal: AbortSignal | undefined) {
    let onAbort: () => void;
    return new Promise<void>((resolve, reject) => {
      const timer =
        delayMs < REQUEST_TIMEOUT_MS
          ? setTimeout(resolve, delayMs)
          : setTimeout(() => reject(new Error('Timed out')), REQUEST_TIMEOUT_MS);
      onAbort = () => {
        clearTimeout(timer);
        reject(new Error('Aborted'));
      };
      signal?.addEventListener('abort', onAbort);
    }).finally(() => signal?.removeEventListener('abort', onAbort));
  }
}
