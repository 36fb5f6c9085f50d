const CHUNK_LENGTH = 50;
const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;

interface JsonText {
  text: string;
  /** The UTF-8 size of `text` minus its length. */
  extraByteCount: number;
}

/** Keyed by a chunk's first record. Records are immutable, so the same records have the same text. */
const chunkCache = new WeakMap<object, { records: object[]; json: JsonText }>();

function measureText(text: string): JsonText {
  const nonAsciiText = text.match(NON_ASCII_PATTERN)?.join('') ?? '';
  return { text, extraByteCount: new TextEncoder().encode(nonAsciiText).length - nonAsciiText.length };
}

/** `prefix` and `suffix` must be ASCII. Unlike Array.join, concatenation does not copy the parts. */
function joinTexts(prefix: string, parts: JsonText[], suffix: string): JsonText {
  let text = prefix;
  let extraByteCount = 0;
  for (const [index, part] of parts.entries()) {
    text += index === 0 ? part.text : `,${part.text}`;
    extraByteCount += part.extraByteCount;
  }
  return { text: text + suffix, extraByteCount };
}

function serializeChunk(firstRecord: object, records: object[]): JsonText {
  const cached = chunkCache.get(firstRecord);
  const isUnchanged =
    cached?.records.length === records.length &&
    cached.records.every((record, index) => record === records[index]);
  if (isUnchanged) return cached.json;
  const json = measureText(JSON.stringify(records).slice(1, -1));
  chunkCache.set(firstRecord, { records, json });
  return json;
}

function serializeCollection(records: object[]): JsonText {
  const chunks: JsonText[] = [];
  records.forEach((record, index) => {
    if (index % CHUNK_LENGTH === 0) {
      chunks.push(serializeChunk(record, records.slice(index, index + CHUNK_LENGTH)));
    }
  });
  return joinTexts('[', chunks, ']');
}

/**
 * Returns `JSON.stringify({ version, data })` and its UTF-8 size. Each array in `data` must hold objects.
 * A save changes a few records among thousands, so the text of unchanged chunks is reused.
 */
export function serializeEnvelope(version: number, data: object): { text: string; byteCount: number } {
  const fields = Object.entries(data).map(([name, value]) => {
    const json = Array.isArray(value)
      ? serializeCollection(value as object[])
      : measureText(JSON.stringify(value));
    return joinTexts(`"${name}":`, [json], '');
  });
  const { text, extraByteCount } = joinTexts(`{"version":${version},"data":{`, fields, '}}');
  return { text, byteCount: text.length + extraByteCount };
}
