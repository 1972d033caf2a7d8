import { AuthRequest, makeRedirectUri, type AuthSessionResult } from 'expo-auth-session';

import { CALLBACK_PATH, CLIENT_ID, LINK_SCHEME } from '../../../../shared/api/oauth';
import { LANGUAGE_PARAMETER } from '../../../../shared/languageTags';
import { languageInUse } from '../../../i18n';
import type { AuthCode } from '../transport/syncApi';
import { SIGN_IN_CHANNEL } from './signInChannel';
import type { SignInPopup } from './signInPopup';

const CLOSED_CHECK_MS = 500;

function promptInPopup(
  popup: SignInPopup,
  request: AuthRequest,
  url: string
): Promise<AuthSessionResult> {
  return new Promise((resolve) => {
    const channel = new BroadcastChannel(SIGN_IN_CHANNEL);
    const watch = setInterval(() => popup.closed && finish({ type: 'dismiss' }), CLOSED_CHECK_MS);
    function finish(result: AuthSessionResult): void {
      clearInterval(watch);
      channel.close();
      popup.close();
      resolve(result);
    }
    channel.onmessage = ({ data: returnUrl }: MessageEvent<string>): void => {
      // Another tab may be signing in too.
      const isOurs = new URL(returnUrl).searchParams.get('state') === request.state;
      if (isOurs) finish(request.parseReturnUrl(returnUrl));
    };
    if (!popup.closed) popup.location.href = url;
  });
}

/** Shows the hosted sign-in page, with PKCE. Resolves to null if the user closes it. */
export async function authorizeInBrowser(
  apiUrl: string,
  popup: SignInPopup | null
): Promise<AuthCode | null> {
  const redirectUri = makeRedirectUri({ scheme: LINK_SCHEME, path: CALLBACK_PATH });
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    usePKCE: true,
    extraParams: { [LANGUAGE_PARAMETER]: languageInUse() },
  });
  const page = { authorizationEndpoint: `${apiUrl}/auth/authorize` };
  const result = popup
    ? await promptInPopup(popup, request, await request.makeAuthUrlAsync(page))
    : // The page keeps no session, and this spares iOS users a prompt about sharing one.
      await request.promptAsync(page, { preferEphemeralSession: true });
  if (result.type !== 'success' && result.type !== 'error') return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (result.error || !code || !codeVerifier) throw new Error('The sign-in page refused');
  return { code, codeVerifier, redirectUri };
}
