import type {PingProbe} from '../../src/services/PingProbe';
import type {ToneSynthesizer} from '../../src/services/ToneSynthesizer';
import {EngineClient} from './EngineClient';
import {ENGINE_PATH} from './protocol';

export interface EngineConnection {
  pingProbe: PingProbe;
  toneSynthesizer: ToneSynthesizer;
  getGateway(): Promise<string | null>;
}

const CONNECTION_FAILURE =
  'The connection to the dev server is closed. Run "npm run dev" and open the address that it prints.';

const SOCKET_FAILURE =
  'This computer permits neither an ICMP socket nor the ping command. On Linux, run: sudo sysctl net.ipv4.ping_group_range="0 2147483647" and reload this page.';

function waitUntilOpen(socket: WebSocket): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.addEventListener('open', () => resolve());
    socket.addEventListener('close', () =>
      reject(new Error(CONNECTION_FAILURE)),
    );
  });
}

/**
 * Connects the page to its own engine process. A failure rejects the promise
 * or, once it has resolved, calls `onFailure`; both give the cause and the fix.
 */
export async function connectEngine(
  onFailure: (message: string) => void,
): Promise<EngineConnection> {
  const socket = new WebSocket(`ws://${location.host}${ENGINE_PATH}`);
  let isConnected = false;
  const client = new EngineClient(
    line => socket.send(line),
    message => {
      if (isConnected) {
        onFailure(message);
      }
    },
  );
  socket.addEventListener('message', (event: MessageEvent<string>) =>
    client.handleLine(event.data),
  );
  socket.addEventListener('close', () =>
    client.handleFailure(CONNECTION_FAILURE),
  );
  await waitUntilOpen(socket);

  const {pingProbe, toneSynthesizer} = client;
  const isPermitted = await pingProbe.openSession('127.0.0.1');
  pingProbe.closeSession();
  if (!isPermitted) {
    socket.close();
    throw new Error(SOCKET_FAILURE);
  }
  isConnected = true;
  return {
    pingProbe,
    toneSynthesizer,
    getGateway: () => client.callMethod('getGateway'),
  };
}
