import { test } from './support/journey';

// Each of these passes only if the runner fails it.
test.describe('a journey fails @behaviour', () => {
  test.fail('on a warning from the real bundle', async ({ phone }) => {
    await phone.launch();
    phone.app.global.console.warn('Something is deprecated');
  });

  test.fail('on a promise that is rejected with no handler', async ({ phone }) => {
    await phone.launch();
    void phone.app.global.Promise.reject(new Error('Nobody catches this'));
    await phone.advance(100);
  });
});
