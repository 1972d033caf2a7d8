import type { BackupLink, Engine, EngineNeeds } from '../../services/sync/backupLink';

export interface LazyEngine {
  load(): Promise<Engine>;
  /** Does nothing, and loads nothing, on a device that has no business with the server. */
  ifNeeded(work: (engine: Engine) => Promise<void> | void): Promise<void>;
  stop(): void;
}

export function createLazyEngine(
  loadLink: () => Promise<BackupLink>,
  needs: EngineNeeds
): LazyEngine {
  const { records, backupStorage, report } = needs;
  let engine: Engine | undefined;
  let stops = 0;

  async function load(stopsAtCall = stops): Promise<Engine> {
    if (engine) return engine;
    const link = await loadLink();
    if (stops !== stopsAtCall) throw new Error('Backup was stopped while it loaded');
    return (engine ??= link.startEngine(needs));
  }

  async function isNeeded(): Promise<boolean> {
    if (backupStorage.isBlank()) return false;
    const { account, wipes, deviceId } = backupStorage.read();
    const needsUpgrade = deviceId === null;
    return (
      account !== null ||
      wipes.length > 0 ||
      needsUpgrade ||
      (await backupStorage.tokens.all()).length > 0
    );
  }

  return {
    load: () => load(),
    async ifNeeded(work) {
      const stopsAtCall = stops;
      try {
        if (engine) return await work(engine);
        await records.whenLoaded();
        if (await isNeeded()) await work(await load(stopsAtCall));
      } catch {
        if (stops === stopsAtCall) report({ phase: 'error', isStalled: true });
      }
    },
    stop() {
      stops += 1;
      engine?.stop();
      engine = undefined;
    },
  };
}
