import { paletteFor } from '../shared/palette';
import { expect, readyUrge, test } from './support/app';

test.use({ serviceWorkers: 'block' });

/** Holds back the scripts whose names start so, until the returned function is called. */
async function holdBack(page, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/${name}*.js`, (route) => released.then(() => route.continue()));
  return release;
}

const asRgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} frame shows before the script, and until the app does`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    const sendApp = await holdBack(page, 'index');
    const sendLanguage = await holdBack(page, 'en-');
    await page.goto('/', { waitUntil: 'commit' });
    const mark = page.locator('#frame svg');
    await expect(mark).toHaveCSS('color', asRgb(paletteFor('lime', colorScheme).accent));
    await expect(mark).toBeInViewport();

    sendApp();
    await expect(page.locator('#root div div div')).toBeAttached();
    const grounds = await page
      .locator('#root *')
      .evaluateAll((all) => all.map((one) => getComputedStyle(one).backgroundColor));
    expect(new Set(grounds)).toEqual(new Set(['rgba(0, 0, 0, 0)']));

    sendLanguage();
    await expect(app.button('Park an urge')).toBeVisible();
  });
}

test('a share opens its form ahead of Home, which is there to go back to', async ({
  app,
  page,
}) => {
  await app.open({ urges: [readyUrge()] });
  const sendScreens = await holdBack(page, 'lazyModules');
  await page.goto('/park?text=Lamp+$20', { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByTestId('urge-row')).toHaveCount(0);

  sendScreens();
  await expect(app.field('Name')).toHaveValue('Lamp');
  await app.tap('Save');
  await expect(app.id('urge-row')).toHaveCount(2);
});
