export const BYTES_PER_MEGABYTE = 1_000_000;

export function assertSizeWithinLimit(subject: string, byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new Error(`${subject} exceeds the size limit of ${maxBytes / BYTES_PER_MEGABYTE} MB`);
  }
}
