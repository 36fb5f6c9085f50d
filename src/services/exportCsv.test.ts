import Papa from 'papaparse';
import { buildAllocation, buildSale } from '../../test/builders';
import { createTestDevice, type TestDeviceOptions } from '../../test/createTestDevice';
import { exportCsv } from './exportCsv';

async function exportText(options: TestDeviceOptions) {
  const device = createTestDevice(options);
  await exportCsv(device.startProcess());
  return device.fileGateway.sharedFiles[0]?.text ?? '';
}

async function exportRows(options: TestDeviceOptions) {
  return Papa.parse(await exportText(options), { header: true }).data;
}

it('starts with a byte order mark for Excel', async () => {
  expect(await exportText({})).toMatch(/^\uFEFFStock,Brokerage,/);
});

it('writes one row per sale and the allotted quantity once', async () => {
  const sales = [buildSale({ quantity: 5, tax: 300 }), buildSale({ id: 's_2', quantity: 7, tax: 420 })];

  expect(await exportRows({ allocations: [buildAllocation()], sales })).toMatchObject([
    { Stock: '가나바이오', 'Allotted quantity': '12', 'Sold quantity': '5', 'Realized profit': '87700' },
    { Stock: '가나바이오', 'Allotted quantity': '', 'Sold quantity': '7', 'Realized profit': '125580' },
  ]);
});

it.each(['=1+1', '=1+1\nsecond line', '+1', '-1', '@SUM(A1)'])('keeps the memo %j as text', async (memo) => {
  expect(await exportRows({ allocations: [buildAllocation({ memo })] })).toMatchObject([
    { Memo: `'${memo}` },
  ]);
});

it('keeps a loss as a number', async () => {
  const rows = await exportRows({
    allocations: [buildAllocation()],
    sales: [buildSale({ unitPrice: 10_000, tax: 240 })],
  });

  expect(rows).toMatchObject([{ 'Realized profit': '-26240' }]);
});
