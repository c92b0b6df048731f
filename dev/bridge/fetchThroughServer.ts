/** Live mode: the development server sends the request, because a page is subject to CORS. */
export const fetchThroughServer: typeof fetch = async (input, init) => {
  const request = new Request(input, init);
  const { url, method, redirect, signal } = request;
  const target = { url, method, redirect, headers: Object.fromEntries(request.headers) };
  return fetch('/preview/fetch', {
    method: 'POST',
    headers: { 'x-preview-target': JSON.stringify(target) },
    body: await request.arrayBuffer(),
    signal,
  });
};
