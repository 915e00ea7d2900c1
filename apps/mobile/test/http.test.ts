import {AxiosError} from 'axios';
import {expect, test, vi} from 'vitest';
import {createHttp} from '../src/api/createHttp';

const tokensOf = name => ({
  accessToken: `${name}.${btoa(JSON.stringify({iat: 0, exp: 900}))}.`,
  refreshToken: name,
});

test.each(['unauthorized', 'account_deleted'])(
  "a late %s for one user leaves the next user's sign-in alone",
  async code => {
    const {http, credentials} = createHttp('', {
      read: vi.fn(),
      write: vi.fn(),
      remove: async () => {},
    });
    const ended = vi.fn();
    credentials.onEnded(ended);
    const carry = vi.fn(async request => {
      await credentials.forget();
      await credentials.keep(tokensOf('second'));
      const refusal: any = {status: 401, data: {error: {code}}};
      throw new AxiosError('Refused', undefined, request, null, refusal);
    });
    http.defaults.adapter = carry;

    await credentials.keep(tokensOf('first'));
    await expect(http.post('/sync')).rejects.toThrow('Refused');
    expect(carry).toHaveBeenCalledOnce();
    expect(ended).not.toHaveBeenCalled();
  },
);
