// Runs in a network namespace; see test/network/run.sh.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {get} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, afterEach, before, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {createServer, preview, type InlineConfig} from 'vite';
import {WebSocket, type ClientOptions} from 'ws';
import {connectEngine} from './connectEngine';
import {createEnginePlugin} from './enginePlugin';
import {ENGINE_PATH} from './protocol';

const PORT = 5173;
const HOST = `127.0.0.1:${PORT}`;
const ORIGIN = `http://${HOST}`;

const SERVER_FACTORIES = {
  'dev server': async (config: InlineConfig) =>
    (await createServer(config)).listen(),
  'preview server': preview,
};

const pageSockets: WebSocket[] = [];

Object.assign(globalThis, {
  location: {host: HOST},
  WebSocket: class PageSocket extends WebSocket {
    constructor(url: string) {
      super(url, {origin: ORIGIN});
      pageSockets.push(this);
    }
  },
});

function getEngineProcessIds(): number[] {
  const childrenPath = `/proc/self/task/${process.pid}/children`;
  return (readFileSync(childrenPath, 'utf8').match(/\d+/g) ?? [])
    .filter(id => {
      try {
        return readFileSync(`/proc/${id}/comm`, 'utf8') === 'pingtone-engine\n';
      } catch {
        // The process ended after the list was read.
        return false;
      }
    })
    .map(Number);
}

async function waitForEngineCount(engineCount: number) {
  const deadlineMs = Date.now() + 30000;
  while (getEngineProcessIds().length !== engineCount) {
    assert.ok(Date.now() < deadlineMs, `Expected ${engineCount} engines`);
    await sleep(10);
  }
}

function connectPage() {
  return connectEngine(() => {});
}

async function assertHandshakeRefused(options: ClientOptions) {
  const socket = new WebSocket(`ws://${HOST}${ENGINE_PATH}`, options);
  await assert.rejects(once(socket, 'open'), /403/);
}

for (const [name, startServer] of Object.entries(SERVER_FACTORIES)) {
  describe(`the engine plugin in the ${name}`, () => {
    const root = mkdtempSync(path.join(tmpdir(), 'pingtone-'));
    let server;

    before(async () => {
      mkdirSync(path.join(root, 'dist'));
      const options = {host: '0.0.0.0', port: PORT, strictPort: true};
      server = await startServer({
        root,
        configFile: false,
        logLevel: 'error',
        plugins: [createEnginePlugin()],
        server: options,
        preview: options,
      });
    });

    afterEach(async () => {
      pageSockets.splice(0).forEach(socket => socket.close());
      await waitForEngineCount(0);
    });

    after(async () => {
      await server.close();
      rmSync(root, {recursive: true});
    });

    it('listens on loopback whatever the configuration says', () => {
      assert.equal(server.httpServer.address().address, '127.0.0.1');
    });

    it('pings loopback', async () => {
      const {pingProbe} = await connectPage();
      await pingProbe.openSession('::1');
      const {rttMs, ...result} = await pingProbe.sendProbe('::1', 9, 56, 10000);
      assert.deepEqual(result, {seq: 9, status: 'ok', bytes: 64});
      assert.ok(rttMs > 0);
    });

    it('rejects an out-of-range argument by name and value', async () => {
      const {pingProbe} = await connectPage();
      await assert.rejects(
        pingProbe.sendProbe('::1', 1, 2000, 500),
        /packetBytes must be an integer from 0 to 1472, received 2000/,
      );
    });

    it('does not read separators in a host as another request', async () => {
      const {pingProbe} = await connectPage();
      assert.equal(await pingProbe.resolveHost('::1\n9\tcloseSession'), null);
    });

    it('renders both kinds of tone', async () => {
      const {toneSynthesizer} = await connectPage();
      assert.ok(await toneSynthesizer.renderTone('sine', 880, 120, 0.5, 0));
      assert.ok(await toneSynthesizer.renderLossTone(0.5, 1000));
    });

    it('reports no gateway without a default route', async () => {
      assert.equal(await (await connectPage()).getGateway(), null);
    });

    it('runs one engine per page and ends it with the page', async () => {
      await connectPage();
      await connectPage();
      assert.equal(getEngineProcessIds().length, 2);
      pageSockets[0].close();
      await waitForEngineCount(1);
    });

    it('reports an engine that stops, with the cause and the fix', async () => {
      const failure = await new Promise((resolve, reject) => {
        connectEngine(resolve)
          .then(() => process.kill(getEngineProcessIds()[0], 'SIGKILL'))
          .catch(reject);
      });
      assert.match(failure, /stopped \(SIGKILL\)\. Reload this page/);
    });

    it('refuses a WebSocket from another origin', () =>
      assertHandshakeRefused({origin: 'http://127.0.0.1:8080'}));

    it('refuses a WebSocket without an origin', () =>
      assertHandshakeRefused({}));

    it('refuses a WebSocket for another host', () =>
      assertHandshakeRefused({
        origin: `http://other.test:${PORT}`,
        headers: {host: `other.test:${PORT}`},
      }));

    it('refuses an HTTP request from another origin', async () => {
      const headers = {origin: 'http://localhost:8080'};
      const [response] = await once(get(ORIGIN, {headers}), 'response');
      response.resume();
      assert.equal(response.statusCode, 403);
    });
  });
}
