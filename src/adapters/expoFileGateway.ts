import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileGateway, PickedFile, TextFile } from '@/services/interfaces/FileGateway';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies a picked file to this cache directory on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
// A document provider can report a JSON file under a generic type.
const PICKABLE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  // Bytes bypass native string conversion, so a leading byte order mark is written unchanged.
  file.write(new TextEncoder().encode(text));
  // The file is not deleted here: on Android the receiving app can read it after shareAsync resolves.
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: PICKABLE_MIME_TYPES });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { byteCount: file.size, readText: () => file.text() };
}

function deleteCachedFiles(): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
  return Promise.resolve();
}

export function createExpoFileGateway(): FileGateway {
  return { shareFile, pickFile, deleteCachedFiles };
}
