import fc from 'fast-check';
import {extractHost, isLocalNetworkAddress, parseHost} from './host';

const LONGEST_NAME = `${'a'.repeat(63)}.`.repeat(3) + 'b'.repeat(61);

describe('parseHost', () => {
  it.each([
    [' 1.1.1.1\n', '1.1.1.1'],
    ['\u00a0Example.COM\t', 'example.com'],
    ['example.com.', 'example.com'],
    ['ROUTER', 'router'],
    ['3com.example', '3com.example'],
    ['0.0.0.0', '0.0.0.0'],
    ['::1', '::1'],
    ['2001:DB8:0:0::0001', '2001:db8::1'],
    ['fe80::1%en0', 'fe80::1%en0'],
    ['64:ff9b::192.0.2.1', '64:ff9b::c000:201'],
    ['::192.0.2.1', '::c000:201'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    [LONGEST_NAME, LONGEST_NAME],
    [`${LONGEST_NAME}.`, LONGEST_NAME],
  ])('normalizes %j', (input, expected) => {
    expect(parseHost(input)).toBe(expected);
  });

  it.each([
    '',
    '.',
    'exa mple',
    'example..com',
    'example.com..',
    '-example.com',
    'example-.com',
    'under_score.com',
    'bücher.example',
    '999.1.1.1',
    '1.2.3',
    '010.1.1.1',
    '0x7f000001',
    '2130706433',
    'example.123',
    '1::2::3',
    ':::',
    '00001::1',
    '1:2:3:4:5:6:7',
    '1:2:3:4:5:6:7:8:9',
    '::ffff:010.1.1.1',
    'fe80::1%',
    'fe80::1%en0%en1',
    '[::1]',
    'example.com:443',
    'https://example.com',
    `${'a'.repeat(64)}.com`,
    `${LONGEST_NAME}b`,
  ])('rejects %j', input => {
    expect(parseHost(input)).toBeNull();
  });

  it('is idempotent for any valid host', () => {
    fc.assert(
      fc.property(fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()), input => {
        const host = parseHost(input);
        expect(host).not.toBeNull();
        expect(parseHost(host)).toBe(host);
      }),
    );
  });

  it('ignores letter case and surrounding whitespace', () => {
    fc.assert(
      fc.property(fc.oneof(fc.domain(), fc.ipV6(), fc.string()), input => {
        expect(parseHost(` ${input.toUpperCase()}\r\n`)).toBe(parseHost(input));
      }),
    );
  });
});

describe('extractHost', () => {
  it.each([
    ['https://Example.com/path?q=1#top', 'example.com'],
    ['example.com:25565', 'example.com'],
    ['example.com/status', 'example.com'],
    ['ssh://user:secret@192.0.2.1:22', '192.0.2.1'],
    ['https://example.com/@other.example', 'example.com'],
    ['[2001:db8::1]', '2001:db8::1'],
    ['http://[fe80::1%25en0]:8080/', 'fe80::1%en0'],
    ['exa mple', null],
    ['https://', null],
    ['a'.repeat(10000), null],
  ])('reads case %#', (input, expected) => {
    expect(extractHost(input)).toBe(expected);
  });
});

it.each([
  ['192.168.1.1', true],
  ['fe80::1%en0', true],
  ['fd00::1', true],
  ['192.0.2.1', false],
  ['127.0.0.1', false],
])('classifies %s as local network: %s', (ip, expected) => {
  expect(isLocalNetworkAddress(ip)).toBe(expected);
});
