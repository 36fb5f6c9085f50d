export interface CryptoProvider {
  generateId: () => string;
  /** Resolves to the SHA-256 digest in hexadecimal. */
  hashText: (text: string) => Promise<string>;
}
