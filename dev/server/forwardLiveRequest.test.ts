import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { forwardLiveRequest } from './forwardLiveRequest';

async function startServer(listener: http.RequestListener) {
  const server = http.createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test("sends the described request and returns the provider's response", async () => {
  const providerUrl = await startServer(async (request, response) => {
    response
      .writeHead(400)
      .end(`${request.method} ${request.headers['x-key']} ${await text(request)}`);
  });
  const target = { url: providerUrl, method: 'PUT', headers: { 'x-key': 'secret' } };

  const response = await fetch(await startServer(forwardLiveRequest), {
    method: 'POST',
    headers: { 'x-preview-target': JSON.stringify(target) },
    body: 'payload',
  });

  expect([response.status, await response.text()]).toEqual([400, 'PUT secret payload']);
});
