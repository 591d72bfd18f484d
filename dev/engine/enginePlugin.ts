import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {WebSocketServer} from 'ws';
import {buildEngine} from './buildEngine.ts';
import {ENGINE_PATH} from './protocol.ts';
import {isOwnRequest} from './requestGuard.ts';
import {serveEngine} from './serveEngine.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MAX_REQUEST_BYTES = 64 * 1024;

async function attachEngine({
  config: {logger},
  httpServer,
  middlewares,
}: ViteDevServer | PreviewServer): Promise<void> {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_REQUEST_BYTES,
  });

  // Pages that connect during a build share it.
  let activeBuild: Promise<string> | null = null;
  function ensureBuild(): Promise<string> {
    activeBuild ??= buildEngine().finally(() => {
      activeBuild = null;
    });
    return activeBuild;
  }

  middlewares.use((request, response, next) => {
    if (isOwnRequest(request)) {
      next();
    } else {
      response.writeHead(403).end('This server answers only its own pages.');
    }
  });

  httpServer?.on(
    'upgrade',
    (request: IncomingMessage, stream: Duplex, head: Buffer) => {
      if (request.url !== ENGINE_PATH) {
        return;
      }
      if (!isOwnRequest(request)) {
        stream.on('error', () => stream.destroy());
        stream.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
        return;
      }
      webSocketServer.handleUpgrade(request, stream, head, socket => {
        void serveEngine(socket, ensureBuild());
      });
    },
  );

  // The server starts even without an engine, so that the page can say why.
  logger.info('Building the ping engine…');
  await ensureBuild().catch((error: unknown) =>
    logger.error((error as Error).message),
  );
}

/** Gives each page its own engine process, and keeps the server on loopback. */
export function createEnginePlugin(): Plugin {
  return {
    name: 'pingtone-engine',
    config: () => ({
      server: {host: LOOPBACK_ADDRESS},
      preview: {host: LOOPBACK_ADDRESS},
    }),
    configureServer: attachEngine,
    configurePreviewServer: attachEngine,
  };
}
