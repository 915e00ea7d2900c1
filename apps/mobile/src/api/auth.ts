import type {CodeDelivery, Locale, Tokens, User} from '@wellness/core';
import {failureCode} from './failure';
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

export function wasAccountDeleted(refreshToken: string): Promise<boolean> {
  return http.post('/auth/refresh', {refreshToken}, anonymous).then(
    () => false,
    (error: unknown) => {
      const code = failureCode(error);
      if (code !== 'account_deleted' && code !== 'refresh_refused') throw error;
      return code === 'account_deleted';
    },
  );
}
