import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { resolve } from 'node:path';
import { pipeline, type Duplex } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

export interface Metro {
  forwardRequest(request: http.IncomingMessage, response: http.ServerResponse): void;
  forwardUpgrade(request: http.IncomingMessage, socket: Duplex): void;
}

const POLL_INTERVAL_MS = 200;

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Builds the bundle once, so that the first page load does not wait for it. */
async function waitForBundle(origin: string): Promise<void> {
  const fetchPage = (): Promise<string | null> =>
    fetch(origin).then(
      (response) => response.text(),
      () => null,
    );
  let html: string | null;
  while ((html = await fetchPage()) === null) await delay(POLL_INTERVAL_MS);
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) return;
  // `fetch` would time out on a slow first build.
  const [response] = (await once(http.get(origin + bundlePath), 'response')) as [
    http.IncomingMessage,
  ];
  await once(response.resume(), 'end');
}

/** Runs Expo's bundler for `dev/` on a free loopback port until this process exits. */
export async function startMetro(): Promise<Metro> {
  const port = await findFreePort();
  const expoArguments = ['start', resolve(__dirname, '..'), '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
  await waitForBundle(`http://localhost:${port}`);

  return {
    forwardRequest(request, response) {
      const { url: path, method, headers } = request;
      const upstream = http.request({ host: 'localhost', port, path, method, headers }, (reply) => {
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
      });
      request.pipe(upstream).on('error', () => response.destroy());
    },
    forwardUpgrade(request, socket) {
      const headerLines = Object.entries(request.headers).map(
        ([name, value]) => `${name}: ${value}`,
      );
      const upstream = net.connect(port, 'localhost');
      upstream.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
      pipeline(socket, upstream, socket, () => socket.destroy());
    },
  };
}
