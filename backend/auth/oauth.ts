import OAuth2Server from '@node-oauth/oauth2-server';
import { maxTime } from 'date-fns/constants';
import * as z from 'zod';

import { CLIENT_ID } from '../../shared/api/oauth';
import type { TokenAnswer } from '../../shared/api/wire';
import type { Account } from './accounts';
import type { Grants } from './grants';

const authorizationSchema = z.object({
  client_id: z.literal(CLIENT_ID),
  response_type: z.literal('code'),
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'must be a SHA-256 hash in base64url'),
  code_challenge_method: z.literal('S256'),
  state: z
    .string()
    .regex(/^[ -~]{1,512}$/, 'must be 1 to 512 ASCII characters')
    .optional(),
});

/** An app's request to be signed in, which the hosted pages carry in their address. */
export type Authorization = z.output<typeof authorizationSchema>;

export interface TokenRequest {
  headers: object;
  body: Record<string, string>;
}

/** The code flow with PKCE, for the one public client. */
export interface OAuth {
  /** Checked before any form is shown; the library would check only after the password. */
  authorizationSchema: z.ZodType<Authorization>;
  /** Gives the address that takes a new code back to the app. */
  authorize(authorization: Authorization, account: Account, device: string | null): Promise<string>;
  exchange(request: TokenRequest): Promise<TokenAnswer>;
}

/** The library types a user as any object; it only hands back what is given to it here. */
interface User {
  account: Account;
  device?: string | null;
}

// Grants expire by the server's clock, so the library's own check is given nothing to do.
const NEVER = new Date(maxTime);

/** Tokens are checked by `Grants`, which has more to say of them than yes or no. */
type Model = Omit<OAuth2Server.AuthorizationCodeModel, 'getAccessToken'>;

function createModel(grants: Grants, redirectUris: () => string[]): Model {
  const client = { id: CLIENT_ID, grants: ['authorization_code'] };
  return {
    getClient: async (id) => id === CLIENT_ID && { ...client, redirectUris: redirectUris() },

    async saveAuthorizationCode(code, _client, user) {
      const { account, device } = user as User;
      const authorizationCode = await grants.issue('code', account, { ...code, device });
      return { ...code, authorizationCode, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const grant = await grants.find('code', authorizationCode);
      if (!grant?.redirectUri) {
        await grants.revokeCode(authorizationCode);
        return null;
      }
      const { account, redirectUri, codeChallenge } = grant;
      const user: User = { account };
      return { authorizationCode, expiresAt: NEVER, redirectUri, codeChallenge, client, user };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const isFirstUse = await grants.useCode(authorizationCode);
      if (!isFirstUse) await grants.revokeCode(authorizationCode);
      return isFirstUse;
    },

    async saveToken({ authorizationCode }, _client, user) {
      return { accessToken: await grants.tokenForUsedCode(authorizationCode), client, user };
    },
  };
}

export function createOAuth(grants: Grants, redirectUris: () => string[]): OAuth {
  const { Request, Response } = OAuth2Server;
  const server = new OAuth2Server({
    model: createModel(grants, redirectUris) as OAuth2Server.AuthorizationCodeModel,
    requirePKCE: true,
    // PKCE already ties the answer to the request.
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false },
  });

  return {
    authorizationSchema: authorizationSchema.refine(
      ({ redirect_uri }) => redirectUris().includes(redirect_uri),
      { path: ['redirect_uri'], error: 'is not an address that this server returns to' }
    ),

    async authorize(authorization, account, device) {
      const request = new Request({ method: 'GET', headers: {}, query: authorization });
      const response = new Response();
      const user: User = { account, device };
      await server.authorize(request, response, { authenticateHandler: { handle: () => user } });
      return response.get('location');
    },

    async exchange({ headers, body }) {
      const request = new Request({ method: 'POST', headers, query: {}, body });
      const { accessToken, user } = await server.token(request, new Response());
      const { id, email } = (user as User).account;
      return { access_token: accessToken, token_type: 'Bearer', user_id: id, email };
    },
  };
}
