// jest-expo's own mock returns an empty digest, which would make every message a duplicate.
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      nodeCrypto.createHash(algorithm).update(text).digest('hex'),
    getRandomValues: (bytes: Uint8Array) => nodeCrypto.randomFillSync(bytes),
  };
});

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
