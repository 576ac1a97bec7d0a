import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who a signed-out caller is. One IPv6 subscriber has a whole /64 of addresses. */
export function networkOf({ ip = '' }: Partial<Pick<FastifyRequest, 'ip'>>) {
  // A connection that has closed has no address.
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
