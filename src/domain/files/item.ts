import type { Currency } from '../../../shared/currencies';
import type { UrgeStatus } from '../../../shared/records';
import type { Money } from '../money/amounts';

/** What a row with a status says has happened to it. */
export interface ItemHistory {
  status: UrgeStatus;
  parkedAt?: number;
  decidedAt?: number;
  coolHours?: number;
}

/** One thing in a table or a list. */
export interface Item {
  row: number;
  id?: string;
  name: string;
  /** Null until the user gives one. */
  price: Money | null;
  /** What the price could be, where it is not certain. */
  choices: Money[];
  /** What stood in place of a price that could not be read. */
  priceText?: string;
  /** What the row says that its price is in, for one that the user types. */
  currency?: Currency;
  link: string | null;
  note?: string;
  category?: string;
  history?: ItemHistory;
}
