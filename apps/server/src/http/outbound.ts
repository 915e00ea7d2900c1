import {EnvHttpProxyAgent, setGlobalDispatcher} from 'undici';

const LOOPBACK = 'localhost,127.0.0.1,[::1]';
const MOST_REPLY_BYTES = 16 * 2 ** 20;

const variable = (name: string) =>
  (process.env[name.toLowerCase()] || process.env[name] || '').trim();

/** The error repeats no value, which may hold a password. */
function proxyAddress(name: string): string {
  const given = variable(name);
  if (!given) return '';
  const address = given.includes('://') ? given : `http://${given}`;
  if (/^(https?|socks5):/i.test(address) && URL.canParse(address))
    return address;
  throw new Error(`${name} must be an address such as http://proxy:3128`);
}

/** Follows the usual proxy variables. Calls to this machine stay on it, as a photo for a local vision server must. */
export function outboundAgent(options?: EnvHttpProxyAgent.Options) {
  const direct = variable('NO_PROXY');
  return new EnvHttpProxyAgent({
    httpProxy: proxyAddress('HTTP_PROXY'),
    httpsProxy: proxyAddress('HTTPS_PROXY'),
    noProxy: direct === '*' ? direct : `${LOOPBACK},${direct}`,
    // Most proxies open tunnels to port 443 only.
    proxyTunnel: false,
    ...options,
  });
}

/** Applies to every `fetch` of this process. */
export function routeOutboundCalls(): void {
  setGlobalDispatcher(outboundAgent({maxResponseSize: MOST_REPLY_BYTES}));
}
