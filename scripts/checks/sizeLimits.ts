import { readFileSync } from 'node:fs';
import path from 'node:path';

import { convertPathToPattern } from 'tinyglobby';

import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { BUNDLES_DIR, WEB_DIR } from '../paths';

const web = convertPathToPattern(WEB_DIR);
const bundles = convertPathToPattern(BUNDLES_DIR);

const page = readFileSync(path.join(WEB_DIR, 'index.html'), 'utf8');
const firstScripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, src]) => `${web}${src}`);

const scriptOf = (language: string): string => `${web}/_expo/**/${language}-*.js`;

const UNCOMPRESSED = { gzip: false, brotli: false };

/** size-limit's settings. The first two add up to a goal of 320 kB; the rest sit just above today's sizes. */
export default [
  { name: 'Web, script before first paint', path: firstScripts, gzip: true, limit: '306 kB' },
  // One of these is also needed for the first paint, and downloads beside that script.
  ...LANGUAGE_CODES.map((code) => ({
    name: `Web, language ${code}`,
    path: scriptOf(code),
    gzip: true,
    limit: '14 kB',
  })),
  {
    name: 'Web, all other script and style',
    path: [`${web}/**/*.{js,css}`, ...LANGUAGE_CODES.map((code) => `!${scriptOf(code)}`)],
    gzip: true,
    limit: '560 kB',
  },
  {
    name: 'iOS, Hermes bytecode',
    path: `${bundles}/**/ios/*.hbc`,
    ...UNCOMPRESSED,
    limit: '5.6 MB',
  },
  {
    name: 'Android, Hermes bytecode',
    path: `${bundles}/**/android/*.hbc`,
    ...UNCOMPRESSED,
    limit: '5.6 MB',
  },
];
