import { expect, signInPopup, test } from './support/user';

const TAPS = 16;

// WebKit allows a popup only during the tap itself. One that opens after an `await` is blocked
// more often than not, and most of all on a page's first tap.
test('the sign-in popup opens on every tap', async ({ user, realBrowser }) => {
  await user.buyPro();
  for (let tap = 1; tap <= TAPS; tap++) {
    await user.tab.reload();
    await user.tap('Sign in');
    await (await signInPopup(realBrowser)).tab.close();
  }
});

for (const [systemLocale, language] of [
  ['C.UTF-8', 'C'],
  ['en_US@posix', 'en-US@posix'],
]) {
  test.describe(() => {
    test.use({ systemLocale });

    test(`an urge is parked in a browser whose language is ${language}`, async ({ user }) => {
      expect(await user.tab.evaluate('navigator.language')).toBe(language);
      await user.park('Sneakers', '89.99');
      await user.sees(/Sneakers[^]*\$89\.99/, 'urge-row');
    });
  });
}
