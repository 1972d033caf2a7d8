import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const WEB_DIR = path.join(ROOT, 'dist', 'web');
export const BUNDLES_DIR = path.join(ROOT, 'dist', 'bundles');
export const DATA_DIR = path.join(ROOT, 'data');
