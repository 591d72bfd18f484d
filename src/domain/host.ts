import ipaddr from 'ipaddr.js';

/** The placeholder for the default gateway. It never goes to DNS. */
export const ROUTER_HOST = 'router';

export const QUICK_PICKS = [
  {host: '1.1.1.1', name: 'Cloudflare'},
  {host: '8.8.8.8', name: 'Google'},
  {host: '9.9.9.9', name: 'Quad9'},
  {host: ROUTER_HOST, name: 'Your router'},
] as const;

const MAX_HOST_LENGTH = 253;
const LABEL = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/;
const NUMERIC_LABEL = /^(\d+|0x[\da-f]*)$/;
const OCTET = /^(0|[1-9]\d{0,2})$/;
const IPV6_GROUP = /^[\da-f]{0,4}$/;
const IPV6_ZONE = /^[\w.-]{1,15}$/;

/** Resolvers read `1.2.3`, `010.1.1.1` and `0x7f000001` as other addresses. */
function isStrictIpv4(text: string): boolean {
  const octets = text.split('.');
  return (
    octets.length === 4 &&
    octets.every(octet => OCTET.test(octet) && Number(octet) <= 255)
  );
}

function parseName(text: string): string | null {
  const name = text.replace(/\.$/, '');
  const labels = name.split('.');
  if (name.length > MAX_HOST_LENGTH || !labels.every(l => LABEL.test(l))) {
    return null;
  }
  const isNumeric = NUMERIC_LABEL.test(labels.at(-1) ?? '');
  return isNumeric && !isStrictIpv4(name) ? null : name;
}

/** Rewrites a dotted IPv4 suffix in hexadecimal, since ipaddr.js reads it loosely. */
function splitIpv6Groups(address: string): string[] {
  return address.split(':').flatMap((group, index, groups) =>
    index === groups.length - 1 && isStrictIpv4(group)
      ? ipaddr.IPv4.parse(group)
          .toIPv4MappedAddress()
          .parts.slice(-2)
          .map(part => part.toString(16))
      : group,
  );
}

function parseIpv6(text: string): string | null {
  const [addressText = '', ...zones] = text.split('%');
  const groups = splitIpv6Groups(addressText);
  if (
    zones.length > 1 ||
    !zones.every(zone => IPV6_ZONE.test(zone)) ||
    !groups.every(group => IPV6_GROUP.test(group)) ||
    !ipaddr.IPv6.isValid(groups.join(':'))
  ) {
    return null;
  }
  const address = ipaddr.IPv6.parse(groups.join(':'));
  // ICMPv6 cannot reach an IPv4-mapped address.
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : [address.toRFC5952String(), ...zones].join('%');
}

/** The normalized host, or null when `input` is not a host name or address. */
export function parseHost(input: string): string | null {
  const text = input.trim().toLowerCase();
  if (text.length > MAX_HOST_LENGTH + '.'.length) {
    return null;
  }
  return text.includes(':') ? parseIpv6(text) : parseName(text);
}

/** The host inside a URL, a `host:port` pair or a bracketed address, or null. */
export function extractHost(input: string): string | null {
  const withoutScheme = input.trim().replace(/^([a-z][a-z\d+.-]*:)?\/\//i, '');
  const [authority = ''] = withoutScheme.split(/[/\\?#]/, 1);
  const hostAndPort = authority.slice(authority.lastIndexOf('@') + 1);
  const match = /^(?:\[([^\]]+)\]|([^:]+))(?::\d*)?$/.exec(hostAndPort);
  return parseHost(
    match?.[1]?.replace('%25', '%') ?? match?.[2] ?? hostAndPort,
  );
}

export function isLocalNetworkAddress(ip: string): boolean {
  const [address = ''] = ip.split('%');
  return (
    ipaddr.isValid(address) &&
    ['private', 'linkLocal', 'uniqueLocal'].includes(
      ipaddr.parse(address).range(),
    )
  );
}
