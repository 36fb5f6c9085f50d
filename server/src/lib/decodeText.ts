import iconv from 'iconv-lite';
import { detect } from 'jschardet';

// Not 'ascii': jschardet samples the start of a file, and Korean text can follow the sample.
const ENCODINGS = ['utf-8', 'utf-16', 'cp949'];

/** Returns null for binary content. */
export function decodeText(bytes: Buffer): string | null {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  return encoding ? iconv.decode(bytes, encoding) : null;
}
