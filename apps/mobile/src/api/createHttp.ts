import type {Tokens} from '@wellness/core';
import axios, {type AxiosError} from 'axios';
import {jwtDecode} from 'jwt-decode';
import type {TokenVault} from '#/lib/keychain/contract';
import {failureCode} from './failure';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent without the access token. */
    anonymous?: boolean;
    isRetry?: boolean;
    /** How many sign-ins had ended when it was sent. */
    signInsEnded?: number;
  }
}

const ENDINGS = [
  'refresh_refused',
  'session_ended',
  'account_deleted',
] as const;
export type SignInEnding = (typeof ENDINGS)[number];
export const isEnding = (code: string): code is SignInEnding =>
  ENDINGS.some(ending => ending === code);

const RENEW_EARLY_MS = 30_000;

export function createHttp(baseURL: string, vault: TokenVault) {
  const http = axios.create({baseURL, timeout: 15_000});
  let tokens: Tokens | null = null;
  let renewAt = 0;
  let signInsEnded = 0;
  let serverAheadMs = 0;
  let renewal: Promise<void> | null = null;
  let notifyEnded: (ending: SignInEnding) => void = () => {};

  async function keep(issued: Tokens) {
    // The lifetime is counted from now, because the phone's clock may be wrong.
    const {exp, iat} = jwtDecode<{exp: number; iat: number}>(
      issued.accessToken,
    );
    renewAt = Date.now() + (exp - iat) * 1000 - RENEW_EARLY_MS;
    tokens = issued;
    await vault.write(issued);
  }

  async function exchangeRefreshToken() {
    const spent = tokens;
    if (!spent) return;
    const {data} = await http.post<Tokens>(
      '/auth/refresh',
      {refreshToken: spent.refreshToken},
      {anonymous: true},
    );
    // A sign-out while the request was under way must not be undone by its reply.
    if (tokens === spent) await keep(data);
  }

  const renew = () =>
    (renewal ??= exchangeRefreshToken().finally(() => (renewal = null)));

  http.interceptors.request.use(async request => {
    request.signInsEnded ??= signInsEnded;
    if (request.anonymous) return request;
    if (Date.now() >= renewAt) await renew();
    if (!tokens || request.signInsEnded !== signInsEnded)
      throw new Error('Not signed in');
    request.headers.Authorization = `Bearer ${tokens.accessToken}`;
    return request;
  });

  http.interceptors.response.use(response => {
    const sentAt = Date.parse(String(response.headers.date));
    const mayBeCached = response.headers['cache-control'] !== 'no-store';
    if (sentAt && !mayBeCached) serverAheadMs = sentAt - Date.now();
    return response;
  });

  http.interceptors.response.use(null, async (error: AxiosError) => {
    const code = failureCode(error);
    const request = error.config;
    // A late refusal must not end the next user's sign-in, or be tried again with their token.
    if (request?.signInsEnded !== signInsEnded) throw error;
    if (isEnding(code)) {
      if (tokens) notifyEnded(code);
    } else if (
      error.response?.status === 401 &&
      !request.anonymous &&
      !request.isRetry
    ) {
      await renew();
      return http.request({...request, isRetry: true});
    }
    throw error;
  });

  const credentials = {
    keep,
    /** Resolves to whether the keychain held any. An entry that cannot be decrypted fails every time, so it counts as none. */
    async restore() {
      try {
        tokens = await vault.read();
        renewAt = tokens
          ? jwtDecode<{exp: number}>(tokens.accessToken).exp * 1000 -
            RENEW_EARLY_MS
          : 0;
      } catch {
        tokens = null;
      }
      return tokens !== null;
    },
    async forget() {
      tokens = null;
      signInsEnded++;
      // Tokens count only beside a stored user, so a broken keychain need not stop the app.
      await vault.remove().catch(console.error);
    },
    refreshToken: () => tokens?.refreshToken,
    onEnded(listener: typeof notifyEnded) {
      notifyEnded = listener;
    },
  };
  /** The server's clock in ms, to within a second, going by its last reply. */
  const serverTime = () => Date.now() + serverAheadMs;
  return {http, credentials, serverTime};
}
