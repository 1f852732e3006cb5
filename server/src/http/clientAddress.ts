import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/** Returns the client's key for rate limits: its IPv4 address, or its IPv6 /64 prefix. */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const address = proxyAddress(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
  if (!isIPv6(address)) return address;

  const parsed = ipaddr.IPv6.parse(address);
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  // One subscriber controls a whole /64, and could otherwise use a new address for each request.
  return parsed.parts.slice(0, 4).join(':');
}
