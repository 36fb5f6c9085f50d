import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { getOfferPrice, getStockName } from '@/domain/allocation';
import { groupBy } from '@/domain/collections';
import { toKstDate } from '@/domain/kst';
import { getOfferingIndex, type OfferingIndex } from '@/domain/offering';
import { findHolderName, type PersonalData } from '@/domain/personalData';
import { listRealizedSales } from '@/domain/returns';
import type { AppContext } from './appContext';
import { getTranslator } from './getTranslator';

// Without it, Korean Excel reads the file as CP949.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula in a cell of several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS = [
  'stock',
  'brokerage',
  'holder',
  'allottedQuantity',
  'offerPrice',
  'saleDate',
  'soldQuantity',
  'unitPrice',
  'commission',
  'tax',
  'subscriptionFee',
  'profit',
  'memo',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Returns one row per sale, or one for an allocation without sales. */
function buildRows(
  { allocations, sales, holders }: PersonalData,
  offeringIndex: OfferingIndex,
  t: TFunction,
): CsvRow[] {
  const salesByAllocation = groupBy(
    listRealizedSales(allocations, sales, offeringIndex),
    ({ allocation }) => allocation,
  );
  return allocations.flatMap((allocation) => {
    const allocationRow: CsvRow = {
      stock: getStockName(allocation, offeringIndex),
      brokerage: allocation.brokerage,
      holder: findHolderName(holders, allocation.holderId) ?? t('holders.self'),
      allottedQuantity: allocation.quantity,
      offerPrice: getOfferPrice(allocation, offeringIndex),
      memo: allocation.memo,
    };
    const saleRows = salesByAllocation.get(allocation)?.map(({ sale, subscriptionFee, amounts }, index) => ({
      ...allocationRow,
      // Stated once, so that the column can be summed.
      allottedQuantity: index === 0 ? allocation.quantity : null,
      saleDate: sale.date,
      soldQuantity: sale.quantity,
      unitPrice: sale.unitPrice,
      commission: sale.commission,
      tax: sale.tax,
      subscriptionFee,
      profit: amounts?.profit,
    }));
    return saleRows ?? [allocationRow];
  });
}

export async function exportCsv(context: AppContext): Promise<void> {
  const data = await context.personalStore.read();
  const { offerings } = await context.catalogueStore.read();
  const t = getTranslator(context);
  const header = COLUMNS.map((column) => t(`csv.${column}`));
  const rows = buildRows(data, getOfferingIndex(offerings), t).map((row) =>
    COLUMNS.map((column) => row[column]),
  );
  await context.fileGateway.shareFile({
    name: `gongmo-bell-${toKstDate(new Date())}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN }),
  });
}
