import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';

/** Throws for a loopback, private, link-local or otherwise reserved IP address. */
export function assertPublicAddress(address: string): void {
  const range = ipaddr.process(address).range();
  if (range !== 'unicast') throw new Error(`Address ${address} is in the ${range} range`);
}

/** Checks the addresses that the socket then connects to, so a second DNS answer cannot differ. */
export const lookupPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (lookupError, result, family) => {
    if (lookupError) return callback(lookupError, result);
    try {
      const addresses =
        typeof result === 'string' ? [result] : result.map(({ address }) => address);
      addresses.forEach(assertPublicAddress);
    } catch (error) {
      return callback(error as Error, result);
    }
    callback(null, result, family);
  });
};
