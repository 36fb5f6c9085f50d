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

it.each([
  ['replaced', (records: object[]) => records.with(70, { id: 'changed' })],
  ['removed', (records: object[]) => records.toSpliced(70, 1)],
  ['appended', (records: object[]) => [...records, { id: 'new' }]],
])('reuses no stale text after a record is %s', (_description, changeRecords) => {
  const records = Array.from({ length: 120 }, (_, id) => ({ id }));
  serializeEnvelope(1, { records });

  const changedData = { records: changeRecords(records) };

  expect(JSON.parse(serializeEnvelope(1, changedData).text).data).toEqual(changedData);
});
