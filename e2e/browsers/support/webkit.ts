import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect } from '@playwright/test';
import which from 'which';

import type { Browser, Tab } from './browser';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK's own browser on a virtual display, over plain WebDriver. */
export async function startWebKit(env: Record<string, string>): Promise<Browser> {
  const port = await freePort();
  const command = ['--auto-servernum', which.sync('WebKitWebDriver'), `--port=${port}`];
  const driver = spawn(which.sync('xvfb-run'), command, {
    env: { ...process.env, ...env },
    stdio: 'ignore',
    // In a group of its own, so that the display and the browser end with it.
    detached: true,
  });
  const stop = () => void process.kill(-driver.pid!);

  async function call(method: string, path: string, body?: object) {
    const url = `http://127.0.0.1:${port}${path}`;
    const answer = await fetch(url, { method, body: body && JSON.stringify(body) });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`${method} ${path}: ${value.error} ${value.message}`);
    return value;
  }

  try {
    await expect(() => call('GET', '/status')).toPass({ timeout: 30_000 });
    const { sessionId } = await call('POST', '/session', { capabilities: {} });
    const session = `/session/${sessionId}`;
    const mainHandle = await call('GET', `${session}/window`);

    function tabOf(handle: string): Tab {
      async function send(path: string, body?: object, method = 'POST') {
        await call('POST', `${session}/window`, { handle });
        return call(method, session + path, body);
      }
      return {
        open: (url) => send('/url', { url }),
        reload: () => send('/refresh', {}),
        evaluate: (expression) =>
          send('/execute/sync', { script: `return ${expression}`, args: [] }),
        click(x, y) {
          const actions = [
            { type: 'pointerMove', x: Math.round(x), y: Math.round(y) },
            { type: 'pointerDown', button: 0 },
            { type: 'pointerUp', button: 0 },
          ];
          return send('/actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
        },
        async type(text) {
          const [element] = Object.values(await send('/element/active', undefined, 'GET'));
          await send(`/element/${element}/value`, { text });
        },
        close: () => send('/window', undefined, 'DELETE'),
      };
    }

    return {
      main: tabOf(mainHandle),
      async popups() {
        const handles: string[] = await call('GET', `${session}/window/handles`);
        return handles.filter((handle) => handle !== mainHandle).map(tabOf);
      },
      quit: () => call('DELETE', session).finally(stop),
    };
  } catch (error) {
    stop();
    throw error;
  }
}
