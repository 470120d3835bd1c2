import ipaddr from 'ipaddr.js';

/**
 * Returns the rate limit key of a client address. One subscriber controls a whole IPv6 /64, so its
 * addresses share a key. So do all values that are not an address.
 */
export function getAddressKey(clientAddress: string | undefined): string {
  if (!clientAddress || !ipaddr.isValid(clientAddress)) return 'unknown';

  // `process` converts an IPv4-mapped address, which a dual-stack listener reports, to IPv4.
  const address = ipaddr.process(clientAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${clientAddress}/64`).toString();
}
