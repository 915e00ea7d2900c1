import {randomUUID} from 'node:crypto';
import type {Tokens} from '@wellness/core';
import {jwtVerify, SignJWT, type JWTPayload} from 'jose';
import {LRUCache} from 'lru-cache';

const ACCESS_LIFETIME = '15 minutes';
const ACCESS_TYPE = 'at+jwt';
const REFRESH_TYPE = 'refresh+jwt';

/** Whom a token was given to. The account, or the sign-in, may be gone since. */
export interface Bearer {
  sub: string;
  origin: string;
  sid: string;
}

export interface RefreshClaims extends Bearer {
  generation: number;
}

export type TokenSigner = ReturnType<typeof createTokenSigner>;

export function createTokenSigner(secret: string) {
  const key = new TextEncoder().encode(secret);
  // A signature check is a trip to the thread pool, and a phone sends one token many times.
  const verified = new LRUCache<string, Bearer & {exp: number}>({max: 10_000});

  const draft = (typ: string, claims: JWTPayload) =>
    new SignJWT(claims)
      .setProtectedHeader({alg: 'HS256', typ})
      .setIssuedAt()
      .setJti(randomUUID());

  const read = <Claims>(typ: string, token: string) =>
    jwtVerify<Claims>(token, key, {algorithms: ['HS256'], typ}).then(
      ({payload}): Claims => payload,
      () => undefined,
    );

  return {
    /** A refresh token has no expiry of its own: its session's row decides. */
    async issue({
      sub,
      origin,
      sid,
      generation,
    }: RefreshClaims): Promise<Tokens> {
      return {
        accessToken: await draft(ACCESS_TYPE, {sub, origin, sid})
          .setExpirationTime(ACCESS_LIFETIME)
          .sign(key),
        refreshToken: await draft(REFRESH_TYPE, {
          sub,
          origin,
          sid,
          generation,
        }).sign(key),
      };
    },

    async readAccess(token: string): Promise<Bearer | undefined> {
      const known = verified.get(token);
      if (known && known.exp * 1000 > Date.now()) return known;
      const claims = await read<Bearer & {exp: number}>(ACCESS_TYPE, token);
      verified.set(token, claims);
      return claims;
    },

    readRefresh: (token: string) => read<RefreshClaims>(REFRESH_TYPE, token),
  };
}
