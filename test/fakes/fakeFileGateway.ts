import type { FileGateway, TextFile } from '@/services/interfaces/FileGateway';

export interface FakeFileGateway extends FileGateway {
  sharedFiles: TextFile[];
  /** The content of the file that the user picks. By default it is the most recently shared JSON file. */
  pickedText: string | undefined;
}

export function createFakeFileGateway(): FakeFileGateway {
  const gateway: FakeFileGateway = {
    sharedFiles: [],
    pickedText: undefined,
    async shareFile(file) {
      gateway.sharedFiles.push(file);
      if (file.mimeType === 'application/json') gateway.pickedText = file.text;
    },
    async pickFile() {
      const text = gateway.pickedText;
      if (text === undefined) return null;
      return { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
    },
    deleteCachedFiles: async () => undefined,
  };
  return gateway;
}
