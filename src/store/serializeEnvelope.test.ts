import { buildAllocation, buildPersonalData } from '../../test/builders';
import { serializeEnvelope } from './serializeEnvelope';

const data = buildPersonalData({ allocations: [buildAllocation({ memo: '"메모" é 🎉' })] });

it('returns the same text as JSON.stringify', () => {
  expect(serializeEnvelope(1, data).text).toBe(JSON.stringify({ version: 1, data }));
});

it('counts UTF-8 bytes', () => {
  const { text, byteCount } = serializeEnvelope(1, data);

  expect(byteCount).toBe(Buffer.byteLength(text));
});
