import {tokenVault} from '#/lib/keychain';
import {SERVER_URL} from '#/lib/serverUrl';
import {createHttp} from './createHttp';

export const {http, credentials, serverTime} = createHttp(
  SERVER_URL,
  tokenVault,
);

/** Catalogues give media either as a full address or as a path on our server. */
export function mediaUrl(pathOrUrl: string): string {
  return http.getUri({url: pathOrUrl});
}
