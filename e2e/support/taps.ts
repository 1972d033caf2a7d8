import type { Locator, Page } from '@playwright/test';

/** Waits until the control can be tapped. */
export async function centreOf(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Stops the page's timers and animations, so that only `clock.runFor` moves time and a gap is
 * exact however busy the machine is. Returns the function that starts them again.
 */
export async function holdTime(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  return async () => {
    await devtools.send('Animation.setPlaybackRate', { playbackRate: 1 });
    await page.clock.resume();
  };
}
