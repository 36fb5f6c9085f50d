import { getDocumentAsync } from 'expo-document-picker';
import type { FileGateway } from '@/services/interfaces/FileGateway';

/** Replaces the share sheet with a download. */
export function createBrowserFileGateway(): FileGateway {
  return {
    shareFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      return Promise.resolve();
    },
    async pickFile() {
      const file = (await getDocumentAsync()).assets?.[0]?.file;
      return file ? { byteCount: file.size, readText: () => file.text() } : null;
    },
    deleteCachedFiles: () => Promise.resolve(),
  };
}
