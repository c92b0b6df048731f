import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import type { DemoSites } from '../../dev/sites/startDemoSites';
import type { Browser, SessionOptions } from '../../src/core/browser/Browser';
import { startWebDriver } from './startWebDriver';

export interface WebKitBrowser extends Browser {
  close(): Promise<void>;
}

const SCRIPT_PATH = '/page-script.js';

/** The isolated script takes `setTimeout` before the main-world script hooks it, as in its world. */
function createPageScript({ isolatedWorldScript, mainWorldScript }: SessionOptions): string {
  return `{
    const socket = new WebSocket('ws://' + location.host + '/?isMainFrame=' + (parent === window));
    const sendPayload = socket.send.bind(socket);
    const opened = new Promise((resolve) => (socket.onopen = resolve));
    const agentChannel = { postMessage: (payload) => opened.then(() => sendPayload(payload)) };
    const setTimeout = window.setTimeout.bind(window);
    socket.onmessage = (event) => agentChannel.onmessage(event);
    ${isolatedWorldScript}
  }
  ${mainWorldScript}`;
}

/** Serves `fixture.example` at 127.0.0.1 and `other.example` at localhost, with the page script. */
function createProxy(demoSites: DemoSites, getScript: () => string): http.Server {
  return http.createServer((request, response) => {
    if (request.url === SCRIPT_PATH) {
      return response
        .writeHead(200, { 'content-type': 'text/javascript; charset=utf-8' })
        .end(getScript());
    }
    const headers = { ...request.headers, host: 'fixture.example' };
    const options = {
      host: '127.0.0.1',
      port: demoSites.httpPort,
      path: request.url,
      method: request.method,
      headers,
    };
    const forwardedRequest = http.request(options, async (siteResponse) => {
      response.writeHead(siteResponse.statusCode ?? 200, siteResponse.headers);
      if (request.headers.accept?.startsWith('text/html') !== true)
        return siteResponse.pipe(response);
      const html = (await text(siteResponse))
        .replace(/^(<!doctype html>)?/i, `$1<script src="${SCRIPT_PATH}"></script>`)
        .replaceAll('https://other.example', `http://localhost:${request.socket.localPort}`);
      return response.end(html);
    });
    return request.pipe(forwardedRequest.on('error', () => response.destroy()));
  });
}

/**
 * Implements enough of `Browser` on WebKitGTK to read and operate pages. WebDriver has no isolated
 * world, so both scripts run in the page's, and a WebSocket replaces the message channel.
 */
export async function launchWebKitBrowser({
  demoSites,
}: {
  demoSites: DemoSites;
}): Promise<WebKitBrowser> {
  const webDriver = await startWebDriver();
  let options: SessionOptions;
  const proxy = createProxy(demoSites, () => createPageScript(options));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyOrigin = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const socketsByDocumentId = new Map<string, WebSocket>();

  new WebSocketServer({ server: proxy }).on('connection', (socket, { url, headers }) => {
    const { onEvent } = options;
    const isMainFrame = url === '/?isMainFrame=true';
    const origin = headers.origin ?? 'null';
    if (isMainFrame) onEvent({ kind: 'navigation', phase: 'committed', url: `${origin}/` });
    socket.on('message', (data) => {
      const payload = String(data);
      const { documentId } = JSON.parse(payload) as { documentId: string };
      socketsByDocumentId.set(documentId, socket);
      onEvent({ kind: 'message', documentId, origin, isMainFrame, payload });
    });
  });

  const ignoreCall = async () => undefined;
  const rejectCall = () => Promise.reject(new Error('The WebKit test browser lacks this method'));
  return {
    getSupportStatus: async () => 'supported',
    listProfiles: async () => [],
    deleteProfile: ignoreCall,
    deleteSiteData: ignoreCall,
    async createSession(sessionOptions) {
      options = sessionOptions;
      return {
        id: crypto.randomUUID(),
        loadUrl: (url) => webDriver.loadUrl(proxyOrigin + new URL(url).pathname),
        postMessage: async (documentId, payload) =>
          socketsByDocumentId.get(documentId)?.send(payload),
        setNavigationPolicy: ignoreCall,
        allowNavigationOnce: ignoreCall,
        navigateBack: rejectCall,
        resolveDialog: rejectCall,
        captureScreenshot: async () => null,
        closeSession: ignoreCall,
      };
    },
    async close() {
      await webDriver.close();
      proxy.close().closeAllConnections();
    },
  };
}
