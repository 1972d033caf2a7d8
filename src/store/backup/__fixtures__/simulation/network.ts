import { REQUEST_TIMEOUT_MS } from '../../../../services/sync/transport/syncApi';
import type { Dice } from './dice';

interface Request {
  sender: object;
  sentAt: number;
  serve(): Promise<unknown>;
  /** Set once the server has acted. */
  answer?: Promise<unknown>;
  /** Gone once the device has stopped waiting. The request may still reach the server. */
  reply?(answer: Promise<unknown>): void;
}

/** Lets every promise run that is not waiting for the network or a timer. */
export const quiet = () => new Promise((resolve) => setImmediate(resolve));

/** Requests and answers stay here until the simulation moves them on, or loses them. */
export class Network {
  offline = new Set<object>();
  private requests: Request[] = [];

  constructor(
    private readonly dice: Dice,
    private readonly now: () => number,
    private readonly count: (event: string) => void
  ) {}

  send<Answer>(sender: object, signal: AbortSignal | undefined, serve: () => Promise<Answer>) {
    if (this.offline.has(sender) || signal?.aborted) return Promise.reject(new Error('Not sent'));
    const request: Request = { sender, sentAt: this.now(), serve };
    this.requests.push(request);
    // An abort comes too late for an answer that is already being read.
    const onAbort = () => this.dice.chance(0.5) && this.giveUp(request);
    signal?.addEventListener('abort', onAbort);
    return new Promise((reply) => (request.reply = reply)).finally(() =>
      signal?.removeEventListener('abort', onAbort)
    ) as Promise<Answer>;
  }

  /** Moves one request to the server or one answer to its device. False if there was none. */
  async advance(sender?: object) {
    const candidates = this.requests.filter(
      (each) => !sender || (each.sender === sender && each.reply)
    );
    const request = this.dice.pick(candidates);
    if (!request) return false;
    if (request.answer) {
      this.forget(request);
      request.reply?.(request.answer);
      request.reply = undefined;
    } else {
      if (!request.reply) this.count('late requests');
      request.answer = request.serve();
      await request.answer.catch(() => undefined);
    }
    return true;
  }

  /** Loses a request or an answer, or holds a request up until its device has given up. */
  disturb() {
    const request = this.dice.pick(this.requests);
    if (!request) return;
    this.count(request.answer ? 'lost answers' : 'lost requests');
    this.giveUp(request);
    if (this.dice.chance(0.5)) this.forget(request);
  }

  /** When the oldest request that `sender` still waits for was sent, or else the present. */
  waitingSince(sender: object) {
    return this.requests.find((each) => each.sender === sender && each.reply)?.sentAt ?? this.now();
  }

  timeOut() {
    for (const request of this.requests) {
      if (this.now() - request.sentAt >= REQUEST_TIMEOUT_MS) this.giveUp(request);
    }
  }

  /** What a killed app had sent is still on its way. */
  abandon(sender: object) {
    for (const request of this.requests) if (request.sender === sender) request.reply = undefined;
  }

  private giveUp(request: Request) {
    request.reply?.(Promise.reject(new Error('Network Error')));
    request.reply = undefined;
  }

  private forget(request: Request) {
    this.requests = this.requests.filter((each) => each !== request);
  }
}
