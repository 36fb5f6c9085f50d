import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import type { CryptoProvider } from '@/services/interfaces/CryptoProvider';

// 72 random bits, ample for the records of one phone.
const ID_LENGTH = 12;

export function createExpoCryptoProvider(): CryptoProvider {
  return {
    // nanoid's default generator needs the global `crypto`, which Hermes lacks.
    generateId: customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
      getRandomValues(new Uint8Array(byteCount)),
    ),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
