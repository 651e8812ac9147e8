import ipaddr from 'ipaddr.js';

/** The key of a limit per IP address. An IPv6 subscriber has a whole /64 network, so it counts as one address. */
export function getClientNetwork(ipAddress: string): string {
  const isIpv6 =
    ipaddr.IPv6.isValid(ipAddress) && !ipaddr.IPv6.parse(ipAddress).isIPv4MappedAddress();
  return isIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString() : ipAddress;
}
