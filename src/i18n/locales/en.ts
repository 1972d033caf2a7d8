import { backup } from './en/backup';
import { categories } from './en/categories';
import { deciding } from './en/deciding';
import { files } from './en/files';
import { general } from './en/general';
import { parking } from './en/parking';
import { progress } from './en/progress';
import { settings } from './en/settings';
import { storage } from './en/storage';

export { pages } from './en/pages';

export const app = {
  ...backup,
  ...categories,
  ...deciding,
  ...files,
  ...general,
  ...parking,
  ...progress,
  ...settings,
  ...storage,
} as const;
