import {spawn, type ChildProcessWithoutNullStreams} from 'node:child_process';
import {createInterface} from 'node:readline';
import type {WebSocket} from 'ws';
import {readGateway} from './gateway.ts';
import {FIELD_SEPARATOR, type EngineMessage} from './protocol.ts';

const RESTART_HINT =
  'Reload this page. If that does not help, delete build/engine and run "npm run dev" again.';

function sendMessage(socket: WebSocket, message: EngineMessage): void {
  socket.send(JSON.stringify(message));
}

function reportFailure(socket: WebSocket, failure: string): void {
  sendMessage(socket, {failure});
  socket.close();
}

function startEngine(
  socket: WebSocket,
  executablePath: string,
): ChildProcessWithoutNullStreams {
  const engine = spawn(executablePath);
  let errorOutput = '';
  createInterface(engine.stdout).on('line', line => socket.send(line));
  engine.stderr.on('data', (chunk: Buffer) => {
    errorOutput += chunk.toString();
  });
  // A write to an engine that has ended fails, and `close` reports the cause.
  engine.stdin.on('error', () => engine.kill());
  engine.on('error', error =>
    reportFailure(
      socket,
      `The ping engine could not start (${error.message}). ${RESTART_HINT}`,
    ),
  );
  engine.on('close', (code, signal) =>
    reportFailure(
      socket,
      `The ping engine stopped (${signal ?? `exit code ${String(code)}`}). ${RESTART_HINT}\n\n${errorOutput}`.trim(),
    ),
  );
  return engine;
}

/** Relays between `socket` and an engine process, which ends with it. */
function relayMessages(socket: WebSocket, executablePath: string): void {
  const engine = startEngine(socket, executablePath);
  socket.on('close', () => engine.stdin.end());
  socket.on('message', (data: Buffer) => {
    const line = data.toString();
    const [id, method] = line.split(FIELD_SEPARATOR);
    if (method === 'getGateway') {
      void readGateway().then(result =>
        sendMessage(socket, {id: Number(id), result}),
      );
    } else {
      engine.stdin.write(`${line}\n`);
    }
  });
}

/** Serves the engine once it is built, or tells the page why it is not. */
export async function serveEngine(
  socket: WebSocket,
  build: Promise<string>,
): Promise<void> {
  socket.on('error', () => socket.terminate());
  // Requests wait in the socket until there is an engine to read them.
  socket.pause();
  try {
    const executablePath = await build;
    if (socket.readyState === socket.OPEN) {
      relayMessages(socket, executablePath);
    }
  } catch (error) {
    reportFailure(socket, (error as Error).message);
  }
  socket.resume();
}
