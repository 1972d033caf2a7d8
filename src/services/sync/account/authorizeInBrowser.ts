import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { CALLBACK_PATH, CLIENT_ID, LINK_SCHEME } from '../../../../shared/api/oauth';
import type { AuthCode } from '../transport/syncApi';

/** Shows the hosted sign-in page, with PKCE. Resolves to null if the user closes it. */
export async function authorizeInBrowser(apiUrl: string): Promise<AuthCode | null> {
  const redirectUri = makeRedirectUri({ scheme: LINK_SCHEME, path: CALLBACK_PATH });
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, usePKCE: true });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${apiUrl}/auth/authorize` },
    // The page keeps no session, and this spares iOS users a prompt about sharing one.
    { preferEphemeralSession: true }
  );
  if (result.type !== 'success' && result.type !== 'error') return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (result.error || !code || !codeVerifier) throw new Error('The sign-in page refused');
  return { code, codeVerifier, redirectUri };
}
