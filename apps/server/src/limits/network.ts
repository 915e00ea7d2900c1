import ipaddr from 'ipaddr.js';

/** What a limit by IP address counts. One IPv6 customer holds a whole /64. */
export function networkOf(ip = ''): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
