import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/**
 * Identifies a caller by the last entry of `forwardedFor`, the X-Forwarded-For header. Google's
 * front end writes that entry; earlier ones, which Express's `request.ip` trusts, come from the
 * client. An IPv6 caller controls a whole /64 network, so the prefix identifies it.
 */
export function getCallerId(forwardedFor = '') {
  const lastEntry = forwardedFor.split(',').at(-1).trim();
  if (!ipaddr.isValid(lastEntry)) return 'unknown';

  const address = ipaddr.process(lastEntry);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}
