import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's own cap on Android is 6 MB, far short of the 50,000 records that the app allows. */
const ANDROID_CAP_MB = 200;

// Naming AsyncStorage's database leaves everything else out. That includes the shared preferences,
// where the sign-in token is, and the list of scheduled reminders, whose alarms would not come back.
const RECORDS_ONLY = '<include domain="database" path="RKStorage" />';

const BACKUP_RULES = [
  {
    // Android 11 and older.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${RECORDS_ONLY}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${RECORDS_ONLY}</cloud-backup>
  <device-transfer>${RECORDS_ONLY}</device-transfer>
</data-extraction-rules>`,
  },
];

const withAndroidCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_CAP_MB)
    );
    return mod;
  });

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const { name, xml } of BACKUP_RULES) {
        await writeFile(path.join(folder, `${name}.xml`), `${xml}\n`);
      }
      return mod;
    },
  ]);

const withAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of BACKUP_RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

/** Makes room for the records and puts them in the phone's own backup, a free user's only copy. */
const withRecordStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidCap, withBackupRuleFiles, withAndroidBackup, withIosBackup]);

export default withRecordStorage;
