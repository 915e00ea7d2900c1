import {randomUUID} from 'node:crypto';

/** Calls the API. A Buffer goes as it is, and any other body as JSON. */
export async function call(
  url,
  method,
  path,
  {token, body, headers, signal}: any = {},
) {
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(url + path, {
    method,
    signal,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && {'content-type': 'application/json'}),
      ...(token && {authorization: `Bearer ${token}`}),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson =
    bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** The newest code that the terminal showed for an address. */
export function printedCode(lines: string[], email: string) {
  return lines
    .findLast(line => line.startsWith(`Sign-in code for ${email}: `))
    ?.slice(-6);
}

/** A client of the server at `url`. `codeFor(email)` finds the code that was sent. */
export function clientOf(url: string, codeFor) {
  const anonymous = (method, path, body?, options?) =>
    call(url, method, path, {body, ...options});

  async function signIn(email = newEmail(), locale = 'en') {
    await anonymous('POST', '/auth/code', {email, locale});
    const code = await codeFor(email.trim().toLowerCase());
    const {status, body} = await anonymous('POST', '/auth/verify', {
      email,
      code,
    });
    if (status !== 200)
      throw new Error(`Sign-in failed: ${body.error.message}`);
    const signedIn = (method, path, sent?, options?) =>
      anonymous(method, path, sent, {token: body.accessToken, ...options});
    const sync = async (
      changes: unknown[] = [],
      cursor: string | null = null,
    ) => (await signedIn('POST', '/sync', {cursor, changes})).body;
    return {...body, call: signedIn, sync};
  }

  return {url, call: anonymous, codeFor, signIn};
}
