import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Honors TRUSTED_PROXY_COUNT. An IPv6 address is reduced to its /64 prefix, because one client can
 * use every address in it.
 */
export function getClientAddress(request: Request): string {
  // `request.ip` is undefined only after the socket has closed.
  const ip = request.ip ?? 'disconnected';
  if (!ipaddr.IPv6.isValid(ip)) return ip;

  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return address.toNormalizedString().split(':', IPV6_PREFIX_GROUP_COUNT).join(':');
}
