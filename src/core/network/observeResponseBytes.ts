/**
 * Returns `response`, with a `body` that calls `onBytes` for each chunk. It is a proxy because
 * React Native's `Response` constructor does not accept a stream.
 */
export function observeResponseBytes(response: Response, onBytes: () => void): Response {
  let body: Response['body'] | undefined;
  const createObserver = (): TransformStream =>
    new TransformStream({
      transform(chunk, controller) {
        onBytes();
        controller.enqueue(chunk);
      },
    });

  return new Proxy(response, {
    get(target, key) {
      if (key === 'body') return (body ??= target.body?.pipeThrough(createObserver()) ?? null);
      const value: unknown = Reflect.get(target, key);
      return typeof value === 'function' ? value.bind(target) : value;
    },
  });
}
