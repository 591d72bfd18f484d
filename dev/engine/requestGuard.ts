import type {IncomingMessage} from 'node:http';

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

/**
 * The Host check defeats DNS rebinding, and the Origin check other pages.
 * Browsers omit Origin from a page's own GET requests, but never from a
 * WebSocket handshake.
 */
export function isOwnRequest({headers}: IncomingMessage): boolean {
  const {host = '', origin, upgrade} = headers;
  const isOriginAllowed =
    origin === undefined ? upgrade === undefined : origin === `http://${host}`;
  return LOOPBACK_HOST.test(host) && isOriginAllowed;
}
