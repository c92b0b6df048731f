import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { WebSocketServer } from 'ws';
import { z } from 'zod';
import { findChromiumPath } from '../browser/findChromiumPath';
import { createDeviceRegistry } from './createDeviceRegistry';
import { forwardLiveRequest } from './forwardLiveRequest';
import { isOwnPageRequest } from './isOwnPageRequest';
import { startMetro } from './startMetro';

const DATA_DIRECTORY = resolve(__dirname, '../../.expo/preview-devices');
const SHELL_PATH = resolve(__dirname, '../panel/shell.html');
const FONT_PATH = require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

/** Serves the phone frame at `/` and the bare phone page at `/phone`. Port 0 selects a free port. */
async function startPreview(requestedPort: number, isLive: boolean): Promise<void> {
  findChromiumPath();
  const server = http.createServer().listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const devices = createDeviceRegistry(DATA_DIRECTORY, isLive);
  const bridgeServer = new WebSocketServer({ noServer: true });
  const metroPromise = startMetro();

  async function serveRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ): Promise<unknown> {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    response.setHeader('x-frame-options', 'SAMEORIGIN');
    // The shell is static, so a link from any page may open it.
    if (pathname === '/')
      return response.setHeader('content-type', 'text/html').end(await readFile(SHELL_PATH));
    if (!isOwnPageRequest(request.headers, port)) return response.writeHead(403).end();
    if (pathname === '/preview/inter.woff2') return response.end(await readFile(FONT_PATH));
    if (pathname === '/preview/mode.js') return response.end(`window.isLivePreview = ${isLive};`);
    if (pathname === '/preview/fetch' && isLive) return forwardLiveRequest(request, response);
    if (pathname === '/preview/file') {
      const device = await devices.findDevice(searchParams.get('deviceId') ?? '');
      const bytes = await device?.fileStorage
        .readBytes(searchParams.get('path') ?? '')
        .catch(() => null);
      // The sandbox stops a downloaded HTML file from running with this origin.
      return response
        .writeHead(bytes ? 200 : 404, { 'content-security-policy': 'sandbox' })
        .end(bytes);
    }
    return (await metroPromise).forwardRequest(request, response);
  }

  server.on('request', (request, response) =>
    serveRequest(request, response).catch(() => response.destroy()),
  );
  server.on('upgrade', async (request, socket, head) => {
    if (!isOwnPageRequest(request.headers, port)) return socket.destroy();
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname !== '/preview/bridge') return (await metroPromise).forwardUpgrade(request, socket);
    const deviceId = z.uuid().safeParse(searchParams.get('deviceId')).data;
    if (!deviceId) return socket.destroy();
    bridgeServer.handleUpgrade(request, socket, head, (webSocket) =>
      devices.connectPage(deviceId, webSocket),
    );
  });

  await metroPromise;
  console.log(
    `\nPreview ready at http://localhost:${port}${isLive ? ' (real providers and sites)' : ''}\n`,
  );
}

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8081' }, live: { type: 'boolean', default: false } },
});
// An explicit exit runs the `exit` listeners that stop Metro and Chromium.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
startPreview(Number(values.port), values.live).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
