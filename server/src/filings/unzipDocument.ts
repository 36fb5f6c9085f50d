import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { assertSizeWithinLimit } from '../lib/sizeLimit.ts';

// fflate neither verifies nor exposes the CRC-32 that the archive's headers store for an entry.
function containsChecksum(archive: Buffer, entry: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(entry));
  return archive.includes(checksum);
}

/** Decompresses the main document only; attachments such as audit reports have other names. */
export function unzipDocument(archive: Buffer, documentFileName: string, maxBytes: number): Buffer {
  let documentByteCount = 0;
  const selectEntry = (entry: UnzipFileInfo): boolean => {
    if (basename(entry.name).toLowerCase() !== documentFileName) return false;
    documentByteCount = entry.originalSize;
    return documentByteCount <= maxBytes;
  };

  let document: Uint8Array | undefined;
  try {
    [document] = Object.values(unzipSync(archive, { filter: selectEntry }));
  } catch (error) {
    throw new Error('ZIP archive is damaged; download it again', { cause: error });
  }
  assertSizeWithinLimit('decompressed document', documentByteCount, maxBytes);
  if (!document) throw new Error(`ZIP archive has no entry named ${documentFileName}`);
  if (!containsChecksum(archive, document)) {
    throw new Error('ZIP archive is damaged (CRC-32 mismatch); download it again');
  }
  return Buffer.from(document);
}
