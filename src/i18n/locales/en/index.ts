import { backup } from './backup';
import { categories } from './categories';
import { deciding } from './deciding';
import { files } from './files';
import { general } from './general';
import { parking } from './parking';
import { progress } from './progress';
import { settings } from './settings';
import { storage } from './storage';

export { pages } from './pages';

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
