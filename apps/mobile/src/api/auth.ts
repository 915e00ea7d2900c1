import type {CodeDelivery, Locale, Tokens, User} from '@wellness/core';
import {http} from './http';

const anonymous = {anonymous: true};

export async function requestSignInCode(email: string, locale: Locale) {
  return (
    await http.post<CodeDelivery>('/auth/code', {email, locale}, anonymous)
  ).data;
}

export async function redeemSignInCode(email: string, code: string) {
  return (
    await http.post<Tokens & {user: User}>(
      '/auth/verify',
      {email, code},
      anonymous,
    )
  ).data;
}

export async function revokeRefreshToken(refreshToken: string) {
  await http.post('/auth/sign-out', {refreshToken}, anonymous);
}
