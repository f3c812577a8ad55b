import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';
import { ImportRefused } from '../../imports/reading';

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local, carrier-grade NAT, multicast and reserved addresses. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_UNICAST_IPV6));
}

function createPrivateHostError(hostname: string): ImportRefused {
  return new ImportRefused(
    `${hostname} is on a private network. To use it, ask IT to add it to the server's FEED_ALLOWED_HOSTS setting.`,
  );
}

/** The socket connects to the addresses that were checked, so a second DNS answer can't bypass the check. */
const lookupPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) return callback(error, result, family);
    const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
    callback(addresses.every(isPublicAddress) ? null : createPrivateHostError(hostname), result, family);
  });
};

/** A dispatcher that connects only to public addresses and `allowedHosts`. Redirects pass through it too. */
export function createPublicAgent(allowedHosts: readonly string[]): Agent {
  const connectUnchecked = buildConnector({});
  const connectPublic = buildConnector({ lookup: lookupPublicAddress });
  return new Agent({
    connect(options, callback) {
      const { hostname } = options;
      if (allowedHosts.some((host) => host.toLowerCase() === hostname))
        return connectUnchecked(options, callback);
      // Node skips `lookup` for an IP literal.
      if (isIP(hostname) && !isPublicAddress(hostname))
        return callback(createPrivateHostError(hostname), null);
      connectPublic(options, callback);
    },
  });
}
