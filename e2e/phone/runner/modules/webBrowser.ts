import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

interface Page {
  url: string;
  /** With the link that the page sends back to the app, or with none as the user would. */
  close(link?: string): void;
}

/** The page that is open over the app. */
export const browserOf = stateOf<Phone, { page: Page | null }>(() => ({ page: null }));

export const standIn: StandIn = (app) => {
  const browser = browserOf(app.phone);

  function open(url: string, onClose: (link?: string) => void): void {
    browser.page = {
      url,
      close(link) {
        browser.page = null;
        onClose(link);
      },
    };
  }

  const openSheet = (url: string): Promise<object> =>
    new Promise((resolve) =>
      open(url, (link) => resolve(link ? { type: 'success', url: link } : { type: 'cancel' }))
    );

  // A custom tab is another app's window, and it returns by an ordinary link.
  async function openCustomTab(url: string): Promise<object> {
    app.moveTo('background');
    open(url, (link) => {
      if (link) app.events.emit('link', link);
      app.moveTo('active');
    });
    return { type: 'opened' };
  }

  return {
    expo: {
      ExpoWebBrowser: {
        maybeCompleteAuthSession: undefined,
        ...(app.phone.os === 'ios'
          ? { openBrowserAsync: openSheet, openAuthSessionAsync: openSheet }
          : { openBrowserAsync: openCustomTab, dismissBrowser: undefined }),
      },
    },
  };
};
