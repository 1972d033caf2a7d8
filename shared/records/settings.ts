import * as z from 'zod';

import { CURRENCIES } from '../currencies';
import { coolHoursSchema, recordSchema, timeSchema } from './fields';
import { THEME_IDS } from './themes';

/** Only `Billing` knows about Pro, so the flag is never stored or synced. */
function withoutPro(raw: unknown): unknown {
  if (typeof raw !== 'object' || raw === null || !('proUnlocked' in raw)) return raw;
  const { proUnlocked: _dropped, ...settings } = raw;
  return settings;
}

export const settingsSchema = z.preprocess(
  withoutPro,
  recordSchema({
    currency: z.enum(CURRENCIES),
    themeId: z.enum(THEME_IDS),
    defaultCoolHours: coolHoursSchema,
    notificationsOn: z.boolean(),
    weeklyReminderOn: z.boolean().nullish(),
    /** Without one, the app follows the system. */
    colorMode: z.enum(['light', 'dark']).nullish(),
    updatedAt: timeSchema,
  })
);

export type Settings = z.output<typeof settingsSchema>;
