import { getStockKey } from '@/domain/allocation';
import { listHoldings, type Holding } from '@/domain/allocationGroups';
import { findUnmatchedCapture, type UnmatchedCapture } from '@/domain/capture/capturedMessage';
import { selectAccountAllocations } from '@/domain/capture/rules/accounts';
import { toKstDate } from '@/domain/kst';
import { toIntegerInput } from '@/domain/numberInput';
import { getOfferingIndex, type OfferingIndex } from '@/domain/offering';
import { calculateSaleTax, type Sale } from '@/domain/sale';
import { getAllocationValues, type SaleFormValues } from '@/domain/saleForm';
import type { AppContext } from './appContext';

export type SaleDraftSource = { saleId?: string; allocationId?: string; captureId?: string };

interface DraftContent {
  values: SaleFormValues;
  /** The holdings that the user can choose from. Their remaining quantities exclude this sale. */
  candidates: Holding[];
}

export interface SaleDraft extends DraftContent {
  saleId: string;
  original?: Sale;
  capture?: UnmatchedCapture;
}

function createDraftFromAllocation(
  holdings: Holding[],
  allocationId: string | undefined,
  original: Sale | undefined,
  offeringIndex: OfferingIndex,
): DraftContent | null {
  const holding = holdings.find(({ allocation }) => allocation.id === allocationId);
  if (!holding) return null;
  const market = offeringIndex.get(holding.allocation.offeringId)?.market;
  const hasCustomTax = original && original.tax !== calculateSaleTax(original, market);
  return {
    candidates: holdings.filter(
      ({ allocation }) => getStockKey(allocation) === getStockKey(holding.allocation),
    ),
    values: {
      ...getAllocationValues(holding.allocation, offeringIndex),
      date: original?.date ?? toKstDate(new Date()),
      quantity: toIntegerInput(original?.quantity ?? holding.remainingQuantity),
      unitPrice: toIntegerInput(original?.unitPrice),
      commission: toIntegerInput(original?.commission),
      tax: hasCustomTax ? toIntegerInput(original.tax) : '',
    },
  };
}

function createDraftFromCapture(
  holdings: Holding[],
  capture: UnmatchedCapture,
  offeringIndex: OfferingIndex,
): DraftContent {
  const offeringHoldings = holdings.filter(
    ({ allocation }) => capture.offeringId !== null && allocation.offeringId === capture.offeringId,
  );
  const brokerage = capture.parsedBrokerage;
  const [likelyAllocation, alternative] = selectAccountAllocations(
    holdings.map(({ allocation }) => allocation),
    { brokerage, maskedAccount: capture.maskedAccount },
    offeringHoldings
      .map(({ allocation }) => allocation)
      .filter((allocation) => allocation.brokerage === brokerage),
  );
  return {
    candidates:
      offeringHoldings.length > 0
        ? offeringHoldings
        : holdings.filter(({ remainingQuantity }) => remainingQuantity > 0),
    values: {
      ...getAllocationValues(alternative ? undefined : likelyAllocation, offeringIndex),
      date: toKstDate(new Date(capture.receivedAt)),
      quantity: toIntegerInput(capture.parsedQuantity),
      unitPrice: toIntegerInput(capture.parsedUnitPrice),
      commission: '',
      tax: '',
    },
  };
}

/** Returns the form's initial state, or null when `source` names a record that does not exist. */
export function createSaleDraft(context: AppContext, source: SaleDraftSource): SaleDraft | null {
  const { allocations, sales, captures } = context.personalStore.state.getState().data;
  const offeringIndex = getOfferingIndex(context.catalogueStore.state.getState().data.offerings);
  const original = sales.find(({ id }) => id === source.saleId);
  const capture = findUnmatchedCapture(captures, source.captureId);
  const otherSales = sales.filter((sale) => sale !== original);
  const holdings = listHoldings(allocations, otherSales, offeringIndex);

  const content = capture
    ? createDraftFromCapture(holdings, capture, offeringIndex)
    : createDraftFromAllocation(
        holdings,
        original?.allocationId ?? source.allocationId,
        original,
        offeringIndex,
      );
  return (
    content && { ...content, saleId: original?.id ?? context.cryptoProvider.generateId(), original, capture }
  );
}
