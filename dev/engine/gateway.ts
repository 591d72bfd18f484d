import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import ipaddr from 'ipaddr.js';

interface DefaultRoute {
  gateway: string;
  metric: number;
}

const ZEROS = /^0+$/;

async function readRouteTable(name: string): Promise<string[][]> {
  // The IPv6 table is absent when the kernel has no IPv6.
  const table = await readFile(`/proc/net/${name}`, 'utf8').catch(() => '');
  return table.split('\n').map(line => line.split(/\s+/));
}

function parseIpv4Route(columns: string[]): DefaultRoute[] {
  const [, , gateway = '', , , , metric, mask = ''] = columns;
  if (!ZEROS.test(mask) || ZEROS.test(gateway)) {
    return [];
  }
  const littleEndianBytes = Buffer.from(gateway, 'hex');
  return [
    {gateway: littleEndianBytes.reverse().join('.'), metric: Number(metric)},
  ];
}

function parseIpv6Route(columns: string[]): DefaultRoute[] {
  const [, prefix = '', , , gateway = '', metric = '', , , , device = ''] =
    columns;
  if (!ZEROS.test(prefix) || ZEROS.test(gateway)) {
    return [];
  }
  const address = ipaddr.fromByteArray([...Buffer.from(gateway, 'hex')]);
  const zone = address.range() === 'linkLocal' ? `%${device}` : '';
  return [{gateway: address.toString() + zone, metric: parseInt(metric, 16)}];
}

function selectGateway(routes: DefaultRoute[]): string | null {
  return routes.sort((a, b) => a.metric - b.metric)[0]?.gateway ?? null;
}

async function readLinuxGateway(): Promise<string | null> {
  return (
    selectGateway((await readRouteTable('route')).flatMap(parseIpv4Route)) ??
    selectGateway((await readRouteTable('ipv6_route')).flatMap(parseIpv6Route))
  );
}

async function readMacGateway(): Promise<string | null> {
  const {stdout} = await promisify(execFile)('/sbin/route', [
    '-n',
    'get',
    'default',
  ]).catch(() => ({stdout: ''}));
  return /gateway: (\S+)/.exec(stdout)?.[1] ?? null;
}

/** This computer's default gateway, preferring IPv4, or null. Sends nothing. */
export function readGateway(): Promise<string | null> {
  return process.platform === 'darwin' ? readMacGateway() : readLinuxGateway();
}
