import type {CodeDelivery, Locale, Tokens, User} from '@wellness/core';
import {isEnding, type SignInEnding} from './createHttp';
import {failureCode} from './failure';
import {http} from './http';

const anonymous = {anonymous: true};

export async function requestSignInCode(email: string, locale: Locale) {
  return (
    await http.post<CodeDelivery>('/auth/code', {email, locale}, anonymous)
  ).data;
}

export async function redeemSignInCode(
  email: string,
  code: string,
  device: string,
) {
  return (
    await http.post<Tokens & {user: User}>(
      '/auth/verify',
      {email, code, device},
      anonymous,
    )
  ).data;
}

export async function revokeRefreshToken(refreshToken: string) {
  await http.post('/auth/sign-out', {refreshToken}, anonymous);
}

/** Asks again about a token that was refused, since the account may have been deleted since. */
export function howSignInEnded(refreshToken: string): Promise<SignInEnding> {
  return http.post('/auth/refresh', {refreshToken}, anonymous).then(
    () => 'refresh_refused',
    (error: unknown) => {
      const code = failureCode(error);
      if (!isEnding(code)) throw error;
      return code;
    },
  );
}
