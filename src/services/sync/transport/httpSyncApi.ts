import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { CLIENT_ID } from '../../../../shared/api/oauth';
import {
  accountDeletedSchema,
  accountSchema,
  healthSchema,
  pageEnvelopeSchema,
  pushResultSchema,
  tokenAnswerSchema,
} from '../../../../shared/api/wire';
import {
  AccountDeleted,
  BackupMovedOn,
  REQUEST_TIMEOUT_MS,
  SignInRequired,
  type Caller,
  type SyncApi,
} from './syncApi';

const AS_FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };
// A Wi-Fi login page answers 200 to anything, which must not pass for success.
const NO_CONTENT = { validateStatus: (status: number): boolean => status === 204 };
const revokeAnswerSchema = z.object({});

function from({ token, signal }: Caller): Pick<AxiosRequestConfig, 'signal' | 'headers'> {
  return { signal, headers: { Authorization: `Bearer ${token}` } };
}

/** The refusals that the engine acts on. */
export function errorFor(status: number, body: unknown): Error | undefined {
  if (status === 409) return new BackupMovedOn();
  if (status !== 401) return undefined;
  const { data } = accountDeletedSchema.safeParse(body);
  return data ? new AccountDeleted(data.accountDeleted.wipedAt) : new SignInRequired();
}

export function createHttpSyncApi(baseURL: string): SyncApi {
  const http = create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw (
      (isAxiosError(error) &&
        error.response &&
        errorFor(error.response.status, error.response.data)) ||
      error
    );
  });

  return {
    async exchangeCode({ code, codeVerifier, redirectUri }) {
      const form = {
        grant_type: 'authorization_code',
        client_id: CLIENT_ID,
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      };
      const { data } = await http.post('/auth/token', form, { headers: AS_FORM });
      return tokenAnswerSchema.parse(data);
    },
    async pull({ since, checkpoint }, caller) {
      // Even an empty one shows the server that this sign-in has left version 1.0.
      const params = { since, checkpoint: checkpoint ?? '' };
      const { data } = await http.get('/sync', { ...from(caller), params });
      return pageEnvelopeSchema.parse(data);
    },
    async push(changes, caller) {
      const { data } = await http.post('/sync', changes, from(caller));
      return pushResultSchema.parse(data);
    },
    async deleteAll(before, caller) {
      await http.delete('/account/data', { ...from(caller), params: { before }, ...NO_CONTENT });
    },
    async countRecords(caller) {
      const { data } = await http.get('/account', from(caller));
      return accountSchema.parse(data).records;
    },
    async deleteAccount(caller) {
      await http.delete('/account', { ...from(caller), ...NO_CONTENT });
    },
    async revoke({ token, signal }) {
      const { data } = await http.post('/auth/revoke', { token }, { signal, headers: AS_FORM });
      revokeAnswerSchema.parse(data);
    },
    async serverNow(signal) {
      const { data } = await http.get('/health', { signal });
      return healthSchema.parse(data).serverNow;
    },
  };
}
