export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

/** The only judge of whether the user has Pro. Store billing would implement this. */
export interface Billing {
  purchasePro(): Promise<PurchaseOutcome>;
  /** Resolves to whether an earlier purchase was found. */
  restore(): Promise<boolean>;
  isPro(): Promise<boolean>;
}
