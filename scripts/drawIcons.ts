import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { paletteFor } from '../shared/palette';
import { findChromium } from './chromium';
import { ROOT } from './paths';
import { runCommand } from './runCommand';

const dark = paletteFor('lime', 'dark');
const light = paletteFor('lime', 'light');

interface Design {
  ink: string;
  /** The mark's width, as a percentage of the picture's. */
  markSize: number;
  ground?: string;
  cornerRadius?: number;
}

const SQUARE: Design = { ink: dark.accent, markSize: 64, ground: dark.page };
const ROUNDED: Design = { ...SQUARE, markSize: 72, cornerRadius: 22 };
// Android's launchers show the middle two thirds, and may cut that to a circle.
const ADAPTIVE: Design = { ink: dark.accent, markSize: 44 };
// Android uses only the shape of these, and tints it.
const SILHOUETTE: Design = { ink: '#ffffff', markSize: 88 };

const PICTURES: [file: string, pixels: number, design: Design][] = [
  ['assets/icon.png', 1024, SQUARE],
  ['assets/adaptive-icon.png', 1024, ADAPTIVE],
  ['assets/monochrome-icon.png', 1024, { ...ADAPTIVE, ink: SILHOUETTE.ink }],
  ['assets/notification-icon.png', 96, SILHOUETTE],
  ['assets/splash-light.png', 512, { ink: light.accent, markSize: 100 }],
  ['assets/splash-dark.png', 512, { ink: dark.accent, markSize: 100 }],
  ['public/icons/icon-192.png', 192, ROUNDED],
  ['public/icons/icon-512.png', 512, ROUNDED],
  ['public/icons/maskable-512.png', 512, { ...SQUARE, markSize: 56 }],
  ['public/icons/apple-touch-icon.png', 180, SQUARE],
  ['public/icons/badge-96.png', 96, SILHOUETTE],
];

function compose(mark: string, { ink, markSize, ground, cornerRadius = 0 }: Design): string {
  const inset = (100 - markSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${ink}">
<rect width="100" height="100" rx="${cornerRadius}" fill="${ground ?? 'none'}" />
<svg x="${inset}" y="${inset}" width="${markSize}" height="${markSize}">
${mark}</svg>
</svg>
`;
}

runCommand(async () => {
  const mark = await readFile(path.join(ROOT, 'assets/mark.svg'), 'utf8');
  await mkdir(path.join(ROOT, 'public/icons'), { recursive: true });
  const favicon = compose(mark, { ...ROUNDED, markSize: 82 });
  await writeFile(path.join(ROOT, 'public/icons/favicon.svg'), favicon);

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [file, pixels, design] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(compose(mark, design))}`);
    await page.screenshot({ path: path.join(ROOT, file), omitBackground: true });
  }
  await browser.close();
});
