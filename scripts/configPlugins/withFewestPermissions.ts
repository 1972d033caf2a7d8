import { AndroidConfig, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** What Expo's template and the libraries ask for on Android, for features that the app lacks. */
const NEEDLESS = {
  sharedStorage: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  overlay: ['android.permission.SYSTEM_ALERT_WINDOW'],
  wifiDetails: ['android.permission.ACCESS_WIFI_STATE'],
  biometrics: ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  push: ['android.permission.WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'],
  installReferrer: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  launcherBadges: [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

// Local reminders do not need it, and a free Apple account cannot sign an app that has it.
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** List it before expo-notifications: the changes of earlier plugins run last. */
const withFewestPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withoutPushEntitlement(config),
    Object.values(NEEDLESS).flat()
  );

export default withFewestPermissions;
