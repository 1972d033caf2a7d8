import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';
import { glob } from 'tinyglobby';

import { findChromium } from '../../../../scripts/chromium';
import { ROOT } from '../../../../scripts/paths';
import { fontFile, WEIGHTS, type Weight } from '../views/fonts';
import { element, escaped } from './svg';

export const PICTURES_DIR = path.join(ROOT, 'test-results', 'phone-pictures');

export interface Picture {
  name: string;
  svg: string;
}

const PICTURES_PER_SHEET = 10;

function style(): string {
  const faces = (Object.keys(WEIGHTS).map(Number) as Weight[]).map((weight) => {
    const source = pathToFileURL(fontFile(weight));
    return `@font-face { font-family: Phone; font-weight: ${weight}; src: url("${source}") }`;
  });
  return `${faces.join('\n')}
    body { margin: 0; font: 14px Phone, sans-serif }
    section { display: inline-grid; grid-template-columns: repeat(5, auto); background: #ccc }
    figure { margin: 5px }
    text { white-space: pre }`;
}

/** Writes a journey's pictures as one page, which any browser shows. */
export async function writeContactSheet(name: string, pictures: Picture[]): Promise<void> {
  const figures = pictures.map((picture) =>
    element('figure', {}, element('figcaption', {}, escaped(picture.name)) + picture.svg)
  );
  let sheets = '';
  while (figures.length > 0) {
    sheets += element('section', {}, figures.splice(0, PICTURES_PER_SHEET).join(''));
  }
  const file = path.join(PICTURES_DIR, `${name}.html`);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, `<!doctype html><meta charset="utf-8"><style>${style()}</style>${sheets}`);
}

/** Turns every page into PNG files beside it, and returns their paths. */
export async function photographContactSheets(): Promise<string[]> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    const files: string[] = [];
    for (const html of (await glob('**/*.html', { cwd: PICTURES_DIR, absolute: true })).sort()) {
      await page.goto(pathToFileURL(html).href);
      await page.evaluate('document.fonts.ready');
      for (const [index, sheet] of (await page.locator('section').all()).entries()) {
        files.push(html.replace(/\.html$/, `-${index + 1}.png`));
        await sheet.screenshot({ path: files.at(-1) });
      }
    }
    return files;
  } finally {
    await browser.close();
  }
}
