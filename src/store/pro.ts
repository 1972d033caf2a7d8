import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAllowed, type ProFeature } from '../domain/tiers';
import type { Billing, PurchaseOutcome } from '../services/billing/billing';

export interface ProState {
  isPro: boolean;
}

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'failed';

export interface Pro {
  store: StoreApi<ProState>;
  allows(feature: ProFeature): boolean;
  /** Asks `Billing` again, which is how a refund is noticed. Keeps the last answer if it cannot. */
  refresh(): Promise<void>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
}

export function createPro(billing: Billing): Pro {
  const store = createStore<ProState>(() => ({ isPro: false }));

  async function refresh(): Promise<void> {
    const isPro = await billing.isPro().catch(() => store.getState().isPro);
    if (isPro !== store.getState().isPro) store.setState({ isPro });
  }

  return {
    store,
    refresh,
    allows: (feature) => isAllowed(feature, store.getState().isPro),
    buy: () =>
      billing
        .purchasePro()
        .catch(() => 'failed' as const)
        .finally(refresh),
    restore: () =>
      billing
        .restore()
        .then(
          (found): RestoreOutcome => (found ? 'restored' : 'nothingToRestore'),
          (): RestoreOutcome => 'failed'
        )
        .finally(refresh),
  };
}
