/** A request that got no response. It names only the host, because a URL may contain a secret. */
export class NetworkError extends Error {
  constructor(host: string) {
    super(`Request to ${host} received no response`);
    this.name = 'NetworkError';
  }
}
