import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { getDomain } from 'tldts';
import { createDemoSites, type DemoSitesByName } from './createDemoSites';
import { createSearchSite } from './createSearchSite';
import { createSelfSignedCertificate } from './createSelfSignedCertificate';
import type { DemoSite, SiteRequest } from './DemoSite';

export interface DemoSites extends DemoSitesByName {
  readonly httpPort: number;
  readonly httpsPort: number;
  readonly publicKeyHash: string;
  /** Every request that the server received, oldest first. */
  readonly requests: readonly SiteRequest[];
  listHosts(): string[];
  /**
   * Adds or replaces the site for `site.host`. A host outside `*.example` must be registered
   * before the browser launches.
   */
  registerSite(site: DemoSite): void;
  close(): Promise<void>;
}

async function readRequest(message: http.IncomingMessage): Promise<SiteRequest> {
  const protocol = 'encrypted' in message.socket ? 'https' : 'http';
  return {
    method: message.method ?? 'GET',
    url: new URL(`${protocol}://${message.headers.host}${message.url}`),
    headers: message.headers,
    body: await text(message),
  };
}

async function listenOnFreePort(server: http.Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function closeServer(server: http.Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

/** Serves every demo site on loopback, over HTTP and HTTPS, dispatching by host, then by domain. */
export async function startDemoSites(): Promise<DemoSites> {
  const sitesByName = createDemoSites();
  const sitesByHost = new Map<string, DemoSite>();
  const requests: SiteRequest[] = [];
  const registerSite = (site: DemoSite): void => void sitesByHost.set(site.host, site);
  Object.values(sitesByName).forEach(registerSite);
  registerSite(
    createSearchSite(() => [...sitesByHost.values()].flatMap((site) => site.searchListings ?? [])),
  );

  async function serveRequest(
    message: http.IncomingMessage,
    response: http.ServerResponse,
  ): Promise<void> {
    try {
      const request = await readRequest(message);
      requests.push(request);
      const { hostname } = request.url;
      const site = sitesByHost.get(hostname) ?? sitesByHost.get(getDomain(hostname) ?? '');
      if (!site) return void response.destroy();
      const { status = 200, headers, body } = await site.handleRequest(request);
      response
        .writeHead(status, { 'content-type': 'text/html; charset=utf-8', ...headers })
        .end(body);
    } catch (error) {
      response.writeHead(500, { 'content-type': 'text/plain' }).end(String(error));
    }
  }

  const { key, cert, publicKeyHash } = createSelfSignedCertificate();
  const httpServer = http.createServer(serveRequest);
  const httpsServer = https.createServer({ key, cert }, serveRequest);
  return {
    ...sitesByName,
    httpPort: await listenOnFreePort(httpServer),
    httpsPort: await listenOnFreePort(httpsServer),
    publicKeyHash,
    requests,
    listHosts: () => [...sitesByHost.keys()],
    registerSite,
    close: async () => void (await Promise.all([httpServer, httpsServer].map(closeServer))),
  };
}
