import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { globSync } from 'tinyglobby';

import { dependencies, devDependencies } from '../../package.json';
import { LINK_SCHEME } from '../../shared/api/oauth';
import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { tempFolder } from '../__fixtures__/tempFolder';
import { ROOT } from '../paths';
import { generateNativeProjects } from './nativeProjects';

/**
 * Permissions that Gradle merges in from libraries that are not on npm. A library outside this
 * table and ASKS_FOR_NOTHING fails the test until someone has read its manifest.
 */
const MAVEN_PERMISSIONS: Record<string, string[]> = {
  'androidx.biometric:biometric': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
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
/** Views, language runtimes, parsers and HTTP clients. */
const ASKS_FOR_NOTHING = [
  /^androidx\.(?!work)|^com\.google\.android\.material|^com\.facebook\.(react|fresco|fbjni|yoga)/,
  /^(org\.jetbrains|io\.github\.lukmccall\.pika)/,
  /^(com\.squareup|org\.brotli|com\.google\.code\.gson|commons-)/,
];

const project = tempFolder();
const read = (...parts: string[]) => readFileSync(path.resolve(project, ...parts), 'utf8');
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, it]) => it!);
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const iosText = (name: string) => read(globSync(`ios/Impulse*/${name}`, { cwd: project })[0]!);
const iosFile = (name: string) => plist.parse(iosText(name));

/** The native libraries that a build links, by name, with their folders. */
function autolinked(platform: 'android' | 'ios'): Map<string, string> {
  const ask = (command: string) => {
    const args = [require.resolve('expo/bin/autolinking'), command, '-p', platform, '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: project, encoding: 'utf8' }));
  };
  const expo: Record<string, { path: string }> = ask('search');
  const others: Record<string, { root: string }> = ask('react-native-config').dependencies;
  return new Map([
    ...Object.entries(expo).map(([name, it]) => [name, it.path] as const),
    ...Object.entries(others).map(([name, it]) => [name, it.root] as const),
  ]);
}

beforeAll(async () => {
  for (const part of ['package.json', 'app.config.ts', 'assets', 'shared', 'scripts', 'src/i18n']) {
    cpSync(path.join(ROOT, part), path.join(project, part), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await generateNativeProjects(project);
}, 180_000);

it('leaves package.json as it was', () => {
  expect(read('package.json')).toBe(read(ROOT, 'package.json'));
});

it.each([
  ['android', 'android/build.gradle*'],
  ['ios', '{,ios/}*.podspec'],
] as const)('links every native library on %s', (platform, buildFile) => {
  const native = Object.keys({ ...dependencies, ...devDependencies }).filter(
    (name) => globSync(buildFile, { cwd: path.join(ROOT, 'node_modules', name) }).length > 0
  );
  expect(native).toEqual(expect.arrayContaining(['expo-notifications', 'react-native-screens']));
  const linked = autolinked(platform);
  // React Native itself is linked by the template.
  expect(native.filter((name) => name !== 'react-native' && !linked.has(name))).toEqual([]);
});

describe('Android', () => {
  it('asks only for the network, reminders and vibration, with the libraries merged in', () => {
    const folders = [...autolinked('android').values()];
    const filesIn = (pattern: string) =>
      folders.flatMap((cwd) => globSync(pattern, { cwd, absolute: true })).map((it) => read(it));
    const maven = matches(
      filesIn('android/build.gradle*').join('\n'),
      /^\s*(?:implementation|api)[\s(]+['"]([\w.-]+:[\w.-]+)/gm
    );
    const isKnown = (library: string) =>
      library in MAVEN_PERMISSIONS || ASKS_FOR_NOTHING.some((pattern) => pattern.test(library));
    expect(maven.filter((library) => !isKnown(library))).toEqual([]);

    const manifests = [manifest(), ...filesIn('android/src/main/AndroidManifest.xml')].join('\n');
    const asked = new Set([
      ...matches(manifests, /<uses-permission\s+android:name="([^"]+)"/g),
      ...maven.flatMap((library) => MAVEN_PERMISSIONS[library] ?? []),
    ]);
    const removed = matches(manifest(), /android:name="([^"]+)" tools:node="remove"/g);
    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    ['fullBackupContent', 'full-backup-content'],
    ['dataExtractionRules', 'cloud-backup'],
    ['dataExtractionRules', 'device-transfer'],
  ])("backs up AsyncStorage's database and nothing else, by %s in %s", (attribute, section) => {
    const [database] = matches(
      read(
        'node_modules/@react-native-async-storage/async-storage/android/src/main/java',
        'com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java'
      ),
      /DATABASE_NAME = "(\w+)"/g
    );
    const [file] = matches(manifest(), new RegExp(`android:${attribute}="@xml/(\\w+)"`, 'g'));
    expect(manifest()).toContain('android:allowBackup="true"');
    expect(read(`android/app/src/main/res/xml/${file}.xml`)).toContain(
      `<${section}><include domain="database" path="${database}" /></${section}>`
    );
  });

  it('keeps a left-to-right layout on a phone in Arabic', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /name="ExpoLocalization_supportsRTL"[^>]*>false</
    );
  });

  it('declares the app’s languages, as the iOS project does', () => {
    const declared = read('android/app/src/main/res/xml/locales_config.xml');
    expect(matches(declared, /<locale android:name="(\w+)"/g)).toEqual(LANGUAGE_CODES);
    expect(iosFile('Info.plist').CFBundleLocalizations).toEqual(LANGUAGE_CODES);
  });

  it('has room for 200 MB of records', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  it.each([
    'android:windowSoftInputMode="adjustResize"',
    'android:enableOnBackInvokedCallback="false"',
    `<data android:scheme="${LINK_SCHEME}"/>`,
  ])('declares %s', (setting) => {
    expect(manifest()).toContain(setting);
  });
});

describe('iOS', () => {
  it('backs up the records, follows dark mode and opens links', () => {
    const info = iosFile('Info.plist');
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(LINK_SCHEME);
  });

  it('starts in a scene, as the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = iosFile('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const appDelegate = iosText('AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  it('turns to landscape, and keeps a left-to-right layout', () => {
    const info = iosFile('Info.plist');
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(info.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('has only the share sheet’s entitlement, and no background mode or permission text, bar the dev client’s', () => {
    const keys = Object.keys(iosFile('Info.plist'));
    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
    expect(Object.keys(iosFile('*.entitlements'))).toEqual([
      'com.apple.security.application-groups',
    ]);
  });
});

describe('ways to park', () => {
  const EXTENSION = 'ios/expo-sharing-extension';

  it('Android offers the app for shared text, in the activity that is already running', () => {
    const [activity] = matches(manifest(), /(<activity [^>]*"\.MainActivity".*?<\/activity>)/gs);
    expect(activity).toContain('android:launchMode="singleTask"');
    expect(activity).toMatch(
      /action\.SEND"\/>\s*<data android:mimeType="text\/plain"\/>\s*<category [^>]*DEFAULT"/
    );
    expect(matches(manifest(), /mimeType="([^"]+)"/g)).toEqual(['text/plain']);
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      new RegExp(`name="share_into_scheme"[^>]*>${LINK_SCHEME}<`)
    );
  });

  it('iOS has a share extension for text and one address, in the app’s group', () => {
    const info = plist.parse(read(EXTENSION, 'Info.plist'));
    expect(info.MainTargetUrlScheme).toBe(LINK_SCHEME);
    expect({ ...info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule }).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
    const [file] = globSync(`${EXTENSION}/*.entitlements`, { cwd: project });
    for (const entitlements of [plist.parse(read(file!)), iosFile('*.entitlements')]) {
      expect(entitlements['com.apple.security.application-groups']).toEqual([info.AppGroupId]);
    }
    expect(iosText('project.pbxproj')).toContain('com.apple.product-type.app-extension');
  });

  it('iOS opens a shortcut as a link, through methods that Expo lets an app override', () => {
    expect(iosText('AppDelegate.swift')).toMatch(/performActionFor[^}]*open: url/);
    expect(read('node_modules/expo/ios/AppDelegates/ExpoAppDelegate.swift')).toMatch(
      /open func application\(\s*_ application: UIApplication,\s*performActionFor shortcutItem: UIApplicationShortcutItem,\s*completionHandler: @escaping \(Bool\) -> Void\s*\)/
    );
  });
});

describe('a release build', () => {
  it('loses the dev client’s local network keys on iOS', () => {
    // The build step takes the text out only while it is the dev client's own.
    expect(iosFile('Info.plist').NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
    expect(iosText('project.pbxproj')).toMatch(
      /!= \\"Debug.*Delete :NSBonjourServices.*Expo Dev Launcher.*Delete :NSLocalNetworkUsageDescription/s
    );
  });

  it('leaves the dev client’s libraries out on Android', () => {
    const gradle = read('node_modules/expo-dev-launcher/android/build.gradle');
    expect(gradle).toContain('debugOnly "com.google.mlkit:barcode-scanning');
    expect(read('android/gradle.properties')).not.toContain('configureInRelease');
  });

  it('opens no link scheme of the dev client’s', () => {
    expect(manifest() + iosText('Info.plist')).not.toContain('exp+');
  });
});
