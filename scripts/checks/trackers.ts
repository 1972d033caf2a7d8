import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { glob } from 'tinyglobby';

/** Matched against the names of the packages in a bundle. */
const TRACKER_PACKAGES = [
  /analytics|telemetry|tracking|insights|metrics|crash|advert|(^|[/-])ads?([/-]|$)/,
  /sentry|bugsnag|datadog|newrelic|rollbar|raygun|instabug|logrocket|appcenter|expo-observe/,
  /firebase|amplitude|mixpanel|posthog|@segment|matomo|plausible|aptabase|hotjar|fullstory|clarity/,
  /admob|applovin|appsflyer|adjust|fbsdk|onesignal|braze|react-native-branch|react-ga|gtag/,
];

/** Matched against a bundle's text, for code that was pasted in and not installed. */
const TRACKER_HOSTS = [
  'amplitude.com',
  'app-measurement.com',
  'appsflyer.com',
  'bugsnag.com',
  'clarity.ms',
  'connect.facebook.net',
  'datadoghq.com',
  'doubleclick.net',
  'google-analytics.com',
  'googlesyndication.com',
  'googletagmanager.com',
  'hotjar.com',
  'mixpanel.com',
  'plausible.io',
  'posthog.com',
  'segment.io',
  'sentry.io',
];

function packagesIn(sourceMap: string): Set<string> {
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const names = sources.map((file) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(file)?.[1]);
  return new Set(names.filter((name) => name !== undefined));
}

/** Names the analytics, advertising and crash-reporting code in an export with source maps. */
export async function findTrackers(exportDir: string): Promise<string[]> {
  const bundles = await glob('**/*.{js,hbc}', { cwd: exportDir });
  if (bundles.length === 0) throw new Error(`There is no bundle to check in ${exportDir}.`);
  const findings: string[] = [];
  for (const bundle of bundles.sort()) {
    const file = path.join(exportDir, bundle);
    const packages = [...packagesIn(await readFile(`${file}.map`, 'utf8'))];
    // Hermes bytecode keeps its strings as plain bytes.
    const code = await readFile(file, 'latin1');
    const found = [
      ...packages.filter((name) => TRACKER_PACKAGES.some((pattern) => pattern.test(name))),
      ...TRACKER_HOSTS.filter((host) => code.includes(host)),
    ];
    findings.push(...found.map((name) => `${name} in ${bundle}`));
  }
  return findings;
}
