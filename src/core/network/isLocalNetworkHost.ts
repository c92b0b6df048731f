import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['loopback', 'private', 'carrierGradeNat', 'linkLocal', 'uniqueLocal'];

/** True when `hostname`, as `URL` reports it, is reachable without the internet. */
export function isLocalNetworkHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(address)) return LOCAL_RANGES.includes(ipaddr.process(address).range());
  return hostname === 'localhost' || hostname.endsWith('.local');
}
