import { DELIVERY_RULES } from './delivery';
import { MERGING_RULES } from './merging';
import { TELLING_RULES } from './telling';
import { WIPING_RULES } from './wiping';

export type { Sabotage } from './rewrites';

export const SABOTAGES = [...MERGING_RULES, ...DELIVERY_RULES, ...WIPING_RULES, ...TELLING_RULES];
