import { memoizeByReference } from '@/domain/collections';

const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;

interface JsonText {
  text: string;
  /** The UTF-8 size of `text` minus its length. */
  extraByteCount: number;
}

function serializeValue(value: unknown): JsonText {
  const text = JSON.stringify(value);
  const nonAsciiText = text.match(NON_ASCII_PATTERN)?.join('') ?? '';
  return { text, extraByteCount: new TextEncoder().encode(nonAsciiText).length - nonAsciiText.length };
}

const serializeCollection = memoizeByReference(serializeValue);

/**
 * Returns `JSON.stringify({ version, data })` and its UTF-8 size.
 * A change replaces one or two of `data`'s collections, so the text of the others is reused.
 */
export function serializeEnvelope(version: number, data: object): { text: string; byteCount: number } {
  let dataText = '';
  let extraByteCount = 0;
  for (const [name, value] of Object.entries(data)) {
    const field = Array.isArray(value) ? serializeCollection(value) : serializeValue(value);
    dataText += `${dataText === '' ? '' : ','}"${name}":${field.text}`;
    extraByteCount += field.extraByteCount;
  }
  const text = `{"version":${version},"data":{${dataText}}}`;
  return { text, byteCount: text.length + extraByteCount };
}
