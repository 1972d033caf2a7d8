import { currencyOfRegion } from './domain/money/regionCurrency';
import type { RootProps } from './navigation/Root';
import { onAppResume } from './services/device/appResume';
import { createLocalBilling } from './services/billing/localBilling';
import { systemClock } from './services/device/clock';
import { deviceHaptics } from './services/device/deviceHaptics';
import { readDeviceLocale } from './services/device/deviceLocale';
import { deviceSecrets } from './services/device/deviceSecrets';
import { announceLanguage } from './services/device/language/announceLanguage';
import { deviceLanguageChoice } from './services/device/language/deviceLanguageChoice';
import { onLocaleChange } from './services/device/localeChanges';
import { deviceFiles } from './services/files/deviceFiles';
import { createDeviceInstallation } from './services/files/deviceInstallation';
import { newId } from './services/device/newId';
import { createDeviceNotifier } from './services/reminders/deviceNotifier';
import { reminderWords } from './services/reminders/reminderWords';
import { createDeviceStorage } from './services/storage/deviceStorage';
import { openAccountPage } from './services/sync/account/openAccountPage';
import { openSignInPopup } from './services/sync/account/openSignInPopup';
import { createApp } from './store/createApp';
import { createLocale } from './store/locale';

const loadLazyModules = (): Promise<typeof import('./lazyModules')> => import('./lazyModules');

/** The app, built from the parts of the phone or browser that it is running on. */
export function assembleForDevice(): RootProps {
  const storage = createDeviceStorage();
  const device = readDeviceLocale();
  const locale = createLocale({
    device,
    onDeviceChange: onLocaleChange,
    choice: deviceLanguageChoice,
    announce: announceLanguage,
  });
  const words = reminderWords({ money: (price) => locale.store.getState().formats.money(price) });
  return {
    loadScreens: async () => (await loadLazyModules()).screens,
    app: createApp({
      locale,
      storage,
      secrets: deviceSecrets,
      billing: createLocalBilling(storage, deviceSecrets),
      notifier: createDeviceNotifier(words),
      files: deviceFiles,
      installation: createDeviceInstallation(),
      loadFileTasks: async () => (await loadLazyModules()).fileTasks,
      haptics: deviceHaptics,
      clock: systemClock,
      onResume: onAppResume,
      regionCurrency: currencyOfRegion(device.region),
      newId,
      openSignInPopup,
      openAccountPage,
      loadBackupLink: async () => (await loadLazyModules()).createDeviceBackupLink(),
    }),
  };
}
