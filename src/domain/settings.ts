import type { Currency } from '../../shared/currencies';
import { STANDARD_COOL_HOURS } from '../../shared/limits';
import { UNTOUCHED, type Settings } from '../../shared/records';
import { FREE_THEME } from './tiers';

export function untouchedSettings(currency: Currency): Settings {
  return {
    currency,
    themeId: FREE_THEME,
    defaultCoolHours: STANDARD_COOL_HOURS,
    notificationsOn: true,
    updatedAt: UNTOUCHED,
  };
}
