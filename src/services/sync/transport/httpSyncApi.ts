import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { CLIENT_ID } from '../../../../shared/api/oauth';
import {
  healthSchema,
  pageEnvelopeSchema,
  pushResultSchema,
  tokenAnswerSchema,
} from '../../../../shared/api/wire';
import { REQUEST_TIMEOUT_MS, SignInRequired, type Caller, type SyncApi } from './syncApi';

const AS_FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };
// A Wi-Fi login page answers 200 to anything, which must not pass for success.
const NO_CONTENT = { validateStatus: (status: number): boolean => status === 204 };
const revokeAnswerSchema = z.object({});

function from({ token, signal }: Caller): Pick<AxiosRequestConfig, 'signal' | 'headers'> {
  return { signal, headers: { Authorization: `Bearer ${token}` } };
}

export function createHttpSyncApi(baseURL: string): SyncApi {
  const http = create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) && error.response?.status === 401 ? new SignInRequired() : error;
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
    async pull(since, caller) {
      const { data } = await http.get('/sync', { ...from(caller), params: { since } });
      return pageEnvelopeSchema.parse(data);
    },
    async push(changes, caller) {
      const { data } = await http.post('/sync', changes, from(caller));
      return pushResultSchema.parse(data);
    },
    async deleteAll(before, caller) {
      await http.delete('/account/data', { ...from(caller), params: { before }, ...NO_CONTENT });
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
