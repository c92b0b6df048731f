/** The keychain is locked or unreadable. The stored secrets are unchanged. */
export class KeychainError extends Error {
  constructor(options?: ErrorOptions) {
    super('The keychain is unavailable', options);
  }
}
