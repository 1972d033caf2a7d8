import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import type { StandIn } from '../engine/nativeModules';

export const standIn: StandIn = (app) => ({
  expo: {
    ExpoCrypto: {
      getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
      randomUUID: () => randomUUID(),
      digestStringAsync: (name: string, text: string, options: { encoding: 'hex' | 'base64' }) =>
        app.later(() => createHash(name).update(text).digest(options.encoding)),
    },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
  },
});
