import assert from 'node:assert/strict';
import {once} from 'node:events';
import {describe, it, type TestContext} from 'node:test';
import {WebSocket, WebSocketServer} from 'ws';
import {buildEngine} from './buildEngine';
import {connectEngine} from './connectEngine';
import {serveEngine} from './serveEngine';

async function connectToServer(
  context: TestContext,
  onConnection: (socket: WebSocket) => void,
) {
  const server = new WebSocketServer({host: '127.0.0.1', port: 0});
  context.after(() => server.close());
  server.on('connection', onConnection);
  await once(server, 'listening');
  const location = {host: `127.0.0.1:${server.address().port}`};
  Object.assign(globalThis, {WebSocket, location});
  return connectEngine(assert.fail);
}

describe('a page without a working engine', () => {
  it('learns that CMake is missing, and how to install it', async context => {
    const {PATH} = process.env;
    process.env.PATH = '';
    context.after(() => Object.assign(process.env, {PATH}));
    await assert.rejects(
      connectToServer(context, socket => serveEngine(socket, buildEngine())),
      /could not be built.*apt install cmake.*cmake was not found/s,
    );
  });

  it('learns why the engine cannot start', async context => {
    await assert.rejects(
      connectToServer(context, socket =>
        serveEngine(socket, Promise.resolve('/nonexistent/pingtone-engine')),
      ),
      /could not start \(.*ENOENT\)\. Reload/,
    );
  });

  it('learns how to permit ICMP sockets', async context => {
    await assert.rejects(
      connectToServer(context, socket =>
        socket.once('message', () => socket.send('{"id":1,"result":false}')),
      ),
      /sysctl net\.ipv4\.ping_group_range/,
    );
  });
});
