// The whole script of the page that the sign-in popup lands on. It does what expo-web-browser's
// `maybeCompleteAuthSession` does, because importing that would bring React Native with it.

const url = window.location.href;
const handle = window.localStorage.getItem('ExpoWebBrowserRedirectHandle');

if (handle) {
  // Where the popup has no opener, the app finds this when it is next in front.
  window.localStorage.setItem(`ExpoWebBrowser_OriginUrl_${handle}`, url);
  window.opener?.postMessage({ url, expoSender: handle }, window.location.origin);
}

export {};
