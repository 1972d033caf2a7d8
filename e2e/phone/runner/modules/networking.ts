import type { FastifyInstance, InjectOptions } from 'fastify';

import { API_URL } from '../bundles';
import { SENDS_EVENTS, type StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

interface Request {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
}

interface Network {
  /** The backup server. Without one, each request fails. */
  server: FastifyInstance | null;
  latencyMs: number;
  requests: Request[];
}

export const networkOf = stateOf<Phone, Network>(() => ({
  server: null,
  latencyMs: 30,
  requests: [],
}));

/** `XMLHttpRequest`. No socket is opened: a request is injected into the server. */
export const standIn: StandIn = (app) => {
  const { phone } = app;
  const network = networkOf(phone);
  const timers = new Map<number, number>();
  let lastId = 0;

  async function deliver(id: number, { method, url, headers, data }: Request): Promise<void> {
    const isOurs = url.startsWith(`${API_URL}/`);
    if (!isOurs) app.fault(`The app contacted ${url}, which is not its backup server.`);
    if (!isOurs || !network.server || !phone.settings.isOnline) {
      return app.emit('didCompleteNetworkResponse', [id, 'The network is unreachable.', false]);
    }
    const options = { method, url: url.slice(API_URL.length), headers, body: data.string };
    const answer = await network.server.inject(options as InjectOptions);
    app.emit('didReceiveNetworkResponse', [id, answer.statusCode, answer.headers, url]);
    app.emit('didReceiveNetworkData', [id, answer.body]);
    app.emit('didCompleteNetworkResponse', [id, null, false]);
  }

  function send(id: number, request: Request): void {
    network.requests.push(request);
    timers.set(
      id,
      app.after(network.latencyMs, () => phone.waitFor(deliver(id, request)))
    );
  }

  const sendRequest = {
    ios(request: Request, onSent: (id: number) => void) {
      onSent(++lastId);
      send(lastId, request);
    },
    android: (method: string, url: string, id: number, headers: string[][], data: object) =>
      send(id, { method, url, headers: Object.fromEntries(headers), data }),
  }[phone.os];

  return {
    turbo: {
      Networking: {
        ...SENDS_EVENTS,
        sendRequest,
        abortRequest: (id: number) => app.cancel(timers.get(id) ?? 0),
      },
      BlobModule: null,
    },
  };
};
