import {randomUUID} from 'node:crypto';
import type {Change, SyncReply, Tokens, User} from '@wellness/core';

interface CallOptions {
  token?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** A reply as "200", or as "401 unauthorized". */
export const outcome = ({status, body}: {status: number; body: any}) =>
  `${status} ${body.error?.code ?? ''}`.trim();

/** A client of the server at `url`, whose terminal shows the lines in `printed`. */
export function clientOf(url: string, printed: string[]) {
  /** A Buffer goes as it is, and any other body as JSON. */
  async function call(
    method: string,
    path: string,
    sent?: unknown,
    {token, headers, signal}: CallOptions = {},
  ) {
    const isJson = sent !== undefined && !Buffer.isBuffer(sent);
    const response = await fetch(url + path, {
      method,
      signal,
      body: isJson ? JSON.stringify(sent) : (sent as any),
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson =
      bytes.length > 0 &&
      response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function askForCode(email: string, locale = 'en'): Promise<string> {
    const seen = printed.length;
    const reply = await call('POST', '/auth/code', {email, locale});
    if (reply.body.delivery !== 'terminal')
      throw new Error(`No code was printed: ${outcome(reply)}`);
    // Another process's output can arrive after its reply.
    for (;;) {
      const line = printed
        .slice(seen)
        .find(text =>
          text.startsWith(`Sign-in code for ${email.trim().toLowerCase()}: `),
        );
      if (line) return line.split(' ').at(-1)!;
      await new Promise(resolve => setTimeout(resolve, 5));
    }
  }

  function withToken(token: string) {
    const signedIn = (
      method: string,
      path: string,
      sent?: unknown,
      options?: CallOptions,
    ) => call(method, path, sent, {token, ...options});

    async function sync(
      changes: unknown[] = [],
      cursor: string | null = null,
    ): Promise<SyncReply> {
      const reply = await signedIn('POST', '/sync', {cursor, changes});
      if (reply.status !== 200) throw new Error(outcome(reply));
      return reply.body;
    }

    async function pullAll(cursor: string | null = null): Promise<Change[]> {
      const reply = await sync([], cursor);
      return reply.changes.concat(
        reply.more ? await pullAll(reply.cursor) : [],
      );
    }

    async function consent() {
      const {body} = await call('GET', '/meals/disclosure');
      return signedIn('PATCH', '/account', {
        aiConsent: true,
        disclosureVersion: body.version,
      });
    }

    return {call: signedIn, sync, pullAll, consent};
  }

  async function signIn(email = newEmail(), locale = 'en') {
    const code = await askForCode(email, locale);
    const reply = await call('POST', '/auth/verify', {email, code});
    if (reply.status !== 200) throw new Error(outcome(reply));
    const session: Tokens & {user: User} = reply.body;
    return {...session, ...withToken(session.accessToken)};
  }

  return {url, printed, call, askForCode, withToken, signIn};
}
