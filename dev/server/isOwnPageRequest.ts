import type { IncomingHttpHeaders } from 'node:http';

/** Rejects requests made by another site's page, and DNS rebinding through a foreign `Host`. */
export function isOwnPageRequest(headers: IncomingHttpHeaders, port: number): boolean {
  const { host = '', origin, 'sec-fetch-site': fetchSite = 'none' } = headers;
  return (
    [`localhost:${port}`, `127.0.0.1:${port}`].includes(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    (fetchSite === 'none' || fetchSite === 'same-origin')
  );
}
