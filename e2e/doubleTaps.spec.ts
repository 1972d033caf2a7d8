import type { Browser, Page, Request } from '@playwright/test';

import { expect, NOW, test } from './support/app';
import { doubleTapEverything, LANDMARKS, type Control, type Hands } from './support/everyControl';
import { readValues, seed } from './support/storage';
import { holdTime } from './support/taps';

/** Runs in the page. Describes the screen or dialog in front, or scrolls to one of its controls. */
function inspect(wanted?: Control) {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...front.querySelectorAll<HTMLElement>(selector)].filter((each) =>
      each.checkVisibility({ visibilityProperty: true })
    );
  const elements = shown(':is(button, input, textarea, [role][tabindex]):not([aria-disabled])');
  const described = elements.map((element) => ({
    name: element.ariaLabel ?? element.innerText,
    role: element.matches('input, textarea') ? 'textbox' : element.role,
    group: element.closest('[role=radiogroup]')?.ariaLabel,
    isChecked: element.ariaChecked,
    hasFocus: element === document.activeElement,
  }));
  const found =
    elements[
      described.findIndex((each) => each.name === wanted?.name && each.role === wanted.role)
    ];
  found?.scrollIntoView({ block: 'nearest' });
  const box = found?.getBoundingClientRect();
  return {
    title: shown('h1, h2')[0]?.innerText,
    controls: described
      .filter(({ role }) => /button|link|radio|checkbox|switch|tab$|textbox/.test(role))
      .map((each) => ({ ...each, group: each.role === 'radio' ? each.group : undefined })),
    text: (front as HTMLElement).innerText,
    popups: document.body.dataset.popups,
    point: box && { x: box.x + box.width / 2, y: box.y + box.height / 2 },
  };
}

/** Runs in the page. A new observer reports at the next frame, whatever the page's clock does. */
const nextFrame = () =>
  new Promise<void>((done) => {
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      done();
    });
    observer.observe(document.body);
  });

const COUNT_POPUPS = `window.open = () => {
  document.body.dataset.popups += '+';
  return null;
}`;

function handsOn(browser: Browser): Hands {
  let page: Page;
  let latest = '';
  const requests = new Set<Request>();

  /** Waits for the page's writes and requests, and for what they draw. */
  async function state(): Promise<string> {
    for (;;) {
      const [stored] = await Promise.all([readValues(page), page.evaluate(nextFrame)]);
      const now = JSON.stringify([[...stored], await page.evaluate(inspect, undefined)]);
      if (now === latest && requests.size === 0) return now;
      latest = now;
    }
  }

  /** Lists measure their rows over several frames and timers. */
  async function finishDrawing(): Promise<void> {
    for (let before = ''; before !== (await state());) {
      before = latest;
      await page.clock.runFor(20);
    }
  }

  return {
    async start(contents) {
      await page?.close();
      requests.clear();
      page = await browser.newPage({ serviceWorkers: 'block', reducedMotion: 'reduce' });
      await seed(page, contents);
      page.on('request', (request) => requests.add(request));
      page.on('requestfinished', (request) => requests.delete(request));
      page.on('requestfailed', (request) => requests.delete(request));
      await page.addInitScript(COUNT_POPUPS);
      await page.clock.install({ time: NOW });
      await page.goto('/');
      await page.getByRole('button', { name: 'Let it go' }).first().waitFor();
      await holdTime(page);
    },
    async read() {
      await finishDrawing();
      return page.evaluate(inspect, undefined);
    },
    state,
    async reach(control) {
      await finishDrawing();
      const { point } = await page.evaluate(inspect, control);
      if (!point) throw new Error(`"${control.name}" is not on the screen.`);
      return point;
    },
    async tapAt({ x, y }) {
      await page.mouse.click(x, y);
      await state();
    },
    fill: ({ name }, text) =>
      page.getByRole('textbox', { name, exact: true }).filter({ visible: true }).fill(text),
    wait: (ms) => page.clock.runFor(ms),
  };
}

// The walk closes many pages, and each would be photographed.
test.use({ screenshot: 'off' });

test('no control has a second effect when it is double-tapped', async ({ browser }) => {
  test.setTimeout(2_400_000);
  const { tried, secondEffects } = await doubleTapEverything(handsOn(browser), NOW);
  expect(secondEffects).toEqual([]);
  expect(LANDMARKS.filter((landmark) => !tried.some((key) => landmark.test(key)))).toEqual([]);
});
