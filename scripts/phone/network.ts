import type { NetworkInterfaceInfo } from 'node:os';

import type { Environment } from '../../backend/settings';
import { CALLBACK_PATH } from '../../shared/api/oauth';

type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>;

/** Home routers' range first: VPNs and containers tend to use the other two. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Never a public address, as the server would then be open to the internet without TLS. */
function localAddress(interfaces: Interfaces): string {
  const own = Object.values(interfaces).flatMap((list = []) => list.map(({ address }) => address));
  const [best] = PRIVATE_RANGES.flatMap((range) => own.filter((address) => range.test(address)));
  if (best) return best;
  throw new Error('This computer is on no local network. Join one, or set HOST to its address.');
}

export interface PhoneNetwork {
  host: string;
  metroPort: string;
  /** The settings of a backend that a phone on that network can sign in to. */
  serverEnv: Environment;
}

export function phoneNetwork(env: Environment, interfaces: Interfaces): PhoneNetwork {
  const host = env.HOST || localAddress(interfaces);
  const metroPort = env.RCT_METRO_PORT || '8081';
  // A development build returns to the app's link scheme, which every server allows.
  const expoGoRedirect = `exp://${host}:${metroPort}/--/${CALLBACK_PATH}`;
  const redirects = [env.EXTRA_REDIRECT_URIS, expoGoRedirect].filter(Boolean).join(',');
  return { host, metroPort, serverEnv: { ...env, HOST: host, EXTRA_REDIRECT_URIS: redirects } };
}
