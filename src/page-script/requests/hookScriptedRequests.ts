import { replaceFunction } from '../replaceFunction';
import { interceptRequest, type Interception } from './interceptRequest';
import { copyBody, readBodyText } from './requestBody';

/** A request for this URL fails with the events of a network error. */
const UNREACHABLE_URL = 'blob:intercepted';

/** Main world. Routes `fetch`, XHR, beacons and WebSocket messages through `interceptRequest`. */
export function hookScriptedRequests(): void {
  hookFetch();
  hookXmlHttpRequest();
  replaceFunction(Navigator.prototype, 'sendBeacon', (sendBeacon, [url, data]) => {
    const copy = copyBody(data);
    const send = (): unknown => sendBeacon(url, copy);
    const request = { method: 'POST', url: String(url), body: readBodyText(copy) };
    return interceptRequest({ kind: 'beacon', ...request, sendLater: send }).isPassed
      ? send()
      : true;
  });
  replaceFunction(WebSocket.prototype, 'send', (sendMessage, [data], socket) => {
    if (socket.readyState !== WebSocket.OPEN) return sendMessage(data);
    const copy = copyBody(data);
    const send = (): unknown => sendMessage(copy);
    const request = { method: 'SEND', url: socket.url, body: readBodyText(copy) };
    const interception = interceptRequest({ kind: 'websocket', ...request, sendLater: send });
    if (interception.isPassed) return send();
    return socket.addEventListener('close', () => interception.reportEnd(false));
  });
}

function hookFetch(): void {
  replaceFunction(window, 'fetch', (sendRequest, [input, options]) => {
    return new Promise((resolve, reject) => {
      const init = options as RequestInit | undefined;
      // A `Request` is an immutable copy of the URL, the headers and the body.
      const request = new Request(input as RequestInfo, init);
      const { method, url, signal } = request;
      const isBodyInInput = !init?.body && method !== 'GET';
      const send = (): void => {
        const response = sendRequest(request) as Promise<Response>;
        response.then(
          () => interception.reportEnd(true),
          () => interception.reportEnd(false),
        );
        resolve(response);
      };
      signal.throwIfAborted();
      const interception = interceptRequest({
        kind: 'fetch',
        method,
        url,
        body: isBodyInInput ? request.clone().text() : readBodyText(init?.body),
        sendLater: send,
        failLater: () => reject(new TypeError('Failed to fetch')),
      });
      if (interception.isPassed) return send();
      signal.addEventListener('abort', () => {
        interception.reportEnd(false);
        reject(signal.reason as Error);
      });
    });
  });
}

interface XhrState {
  method: string;
  url: string;
  isAsync: boolean;
  /** Set while the request waits. */
  waiting?: { interception: Interception; fail(): void };
}

function hookXmlHttpRequest(): void {
  const { prototype } = XMLHttpRequest;
  const openNatively = Reflect.get(prototype, 'open') as (method: string, url: string) => void;
  const states = new WeakMap<XMLHttpRequest, XhrState>();

  replaceFunction(prototype, 'open', (openRequest, parameters, xhr) => {
    states.get(xhr)?.waiting?.interception.reportEnd(false);
    const isAsync = parameters.length < 3 || Boolean(parameters[2]);
    states.set(xhr, { method: String(parameters[0]), url: String(parameters[1]), isAsync });
    return openRequest(...parameters);
  });
  replaceFunction(prototype, 'abort', (abortRequest, _, xhr) => {
    const waiting = states.get(xhr)?.waiting;
    waiting?.interception.reportEnd(false);
    // Only a request in flight dispatches the abort events that the page expects.
    waiting?.fail();
    return abortRequest();
  });
  replaceFunction(prototype, 'send', (sendRequest, [data], xhr) => {
    const state = states.get(xhr);
    if (!state) return sendRequest(data);
    if (state.waiting) throw new DOMException('send() was already called', 'InvalidStateError');
    const copy = copyBody(data);
    const send = (): void => {
      delete state.waiting;
      xhr.addEventListener('loadend', () => interception.reportEnd(xhr.status > 0), { once: true });
      sendRequest(copy);
    };
    const fail = (): void => {
      delete state.waiting;
      openNatively.call(xhr, 'GET', UNREACHABLE_URL);
      sendRequest();
    };
    const body = readBodyText(copy);
    const interception = interceptRequest({
      kind: state.isAsync ? 'xhr' : 'synchronous_xhr',
      method: state.method,
      url: state.url,
      body: state.isAsync || typeof body === 'string' ? body : '',
      sendLater: send,
      failLater: fail,
    });
    if (interception.isPassed) return send();
    if (state.isAsync) return void (state.waiting = { interception, fail });
    interception.reportEnd(false);
    throw new DOMException('A synchronous request cannot wait for approval', 'NetworkError');
  });
}
