/** A response that is not 2xx. The field names are those of the AI SDK's `APICallError`. */
export class HttpStatusError extends Error {
  constructor(
    readonly statusCode: number,
    readonly responseBody: string,
  ) {
    super(`Request failed with status ${statusCode}`);
    this.name = 'HttpStatusError';
  }
}
