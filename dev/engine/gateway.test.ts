import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {describe, it} from 'node:test';

const PRINT_GATEWAY =
  "require('./dev/engine/gateway.ts').readGateway().then(console.log)";

/** Reads the gateway in a new network namespace that has `routes`. */
function readGatewayWithRoutes(...routes: string[]): string {
  const commands = [
    'ip tuntap add dev tun0 mode tun',
    'ip link set tun0 up',
    'ip address add 192.0.2.1/24 dev tun0',
    'ip address add 2001:db8::1/64 dev tun0',
    ...routes.map(route => `ip route add ${route} dev tun0`),
    `node --require tsx/cjs --eval "${PRINT_GATEWAY}"`,
  ];
  return execFileSync(
    'bash',
    ['dev/isolate-network.sh', 'bash', '-c', commands.join(' && ')],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  ).trim();
}

describe('readGateway', () => {
  it('chooses the default route with the lowest metric', () => {
    assert.equal(
      readGatewayWithRoutes(
        'default via 192.0.2.9 metric 600',
        'default via 192.0.2.254 metric 100',
      ),
      '192.0.2.254',
    );
  });

  it('prefers IPv4', () => {
    assert.equal(
      readGatewayWithRoutes(
        'default via 2001:db8::fe metric 1',
        'default via 192.0.2.254 metric 100',
      ),
      '192.0.2.254',
    );
  });

  it('adds the zone to a link-local gateway', () => {
    assert.equal(readGatewayWithRoutes('default via fe80::1'), 'fe80::1%tun0');
  });

  it('ignores other routes, and a default route without a gateway', () => {
    assert.equal(
      readGatewayWithRoutes('192.0.2.128/25 via 192.0.2.9', 'default'),
      'null',
    );
  });
});
