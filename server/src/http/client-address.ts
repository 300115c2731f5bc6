import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address or IPv6 /64 prefix, since one subscriber owns a whole /64. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress = (context.env as Partial<HttpBindings> | undefined)?.incoming?.socket
    .remoteAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  // Each proxy appends its peer. Entries further left come from the client and may be forged.
  const entry = [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount)?.trim();
  const text = entry !== undefined && ipaddr.isValid(entry) ? entry : peerAddress;
  if (text === undefined) return 'unknown';

  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
