/** `source` stays unlocked until the first read, so the response's `text()` still works. */
function observeStream(source: ReadableStream<Uint8Array>, onBytes: () => void): ReadableStream {
  let reader: ReadableStreamDefaultReader<Uint8Array> | undefined;
  return new ReadableStream(
    {
      async pull(controller) {
        reader ??= source.getReader();
        const { done, value } = await reader.read();
        if (done) return controller.close();
        onBytes();
        controller.enqueue(value);
      },
      cancel: (reason) => (reader ?? source).cancel(reason),
    },
    { highWaterMark: 0 },
  );
}

/**
 * Returns `response`, with a `body` that calls `onBytes` for each chunk. It is a proxy because
 * React Native's `Response` constructor does not accept a stream.
 */
export function observeResponseBytes(response: Response, onBytes: () => void): Response {
  let body: Response['body'] | undefined;
  return new Proxy(response, {
    get(target, key) {
      if (key === 'body') return (body ??= target.body && observeStream(target.body, onBytes));
      const value: unknown = Reflect.get(target, key);
      return typeof value === 'function' ? value.bind(target) : value;
    },
  });
}
