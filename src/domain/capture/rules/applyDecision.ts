import { createAllocation } from '../../allocation';
import { upsertById } from '../../collections';
import { toKstDate } from '../../kst';
import { getOfferingIndex, type Offering } from '../../offering';
import type { PersonalData } from '../../personalData';
import { calculateSaleTax, type Sale } from '../../sale';
import type { CapturedMessage } from '../capturedMessage';
import type { ClassifiedCapture } from './decideCapture';
import type { Decision } from './decision';

interface RecordContext {
  capture: ClassifiedCapture;
  offerings: Offering[];
  /** The id of the allocation, sale or notice that the decision adds. */
  recordId: string;
  now: Date;
}

function toStoredCapture(
  { message, rawText, ...identity }: ClassifiedCapture,
  decision: Decision,
): CapturedMessage {
  if (decision.action !== 'requestReview') return { ...identity, status: 'matched' };
  return {
    ...identity,
    status: 'unmatched',
    messageType: message.messageType,
    reason: decision.reason,
    rawText,
    offeringId: message.offeringId,
    parsedName: decision.heldStockName ?? message.stockName,
    parsedBrokerage: message.brokerage,
    parsedQuantity: message.quantity,
    parsedUnitPrice: message.unitPrice,
    maskedAccount: message.maskedAccount,
    orderNumber: message.orderNumber,
  };
}

function getChangedRecords(
  data: PersonalData,
  decision: Decision,
  { capture, offerings, recordId: id, now }: RecordContext,
): Partial<PersonalData> {
  const { hash, receivedAt } = capture;
  switch (decision.action) {
    case 'addAllocation': {
      const { offeringId, stockName, brokerage, maskedAccount, quantity } = decision.message;
      const allocation = createAllocation(
        {
          id,
          offeringId,
          nameText: stockName,
          brokerage,
          holderId: decision.holderId,
          maskedAccount,
          quantity,
          source: 'auto',
          sourceMessageHash: hash,
          alertLeadMinutes: data.settings.defaultLeadMinutes,
        },
        now,
      );
      return { allocations: [...data.allocations, allocation] };
    }
    case 'updateAllocation':
      return {
        allocations: upsertById(data.allocations, { ...decision.allocation, updatedAt: now.toISOString() }),
      };
    case 'addZeroNotice': {
      const { stockName, brokerage } = decision.message;
      return { notices: [...data.notices, { id, kind: 'zeroAllocation', receivedAt, stockName, brokerage }] };
    }
    case 'addSale': {
      const { allocationId, quantity, message } = decision;
      const { offeringId, unitPrice, orderNumber } = message;
      const execution = { date: toKstDate(new Date(receivedAt)), quantity, unitPrice };
      const tax = calculateSaleTax(execution, getOfferingIndex(offerings).get(offeringId)?.market);
      const sale: Sale = { id, allocationId, ...execution, commission: 0, tax, source: 'auto', orderNumber };
      return { sales: [...data.sales, sale] };
    }
    default:
      return {};
  }
}

/** Returns `data` with the decision's record and its capture, or `data` itself for an ignored message. */
export function applyDecision(data: PersonalData, decision: Decision, context: RecordContext): PersonalData {
  if (decision.action === 'ignore') return data;
  return {
    ...data,
    ...getChangedRecords(data, decision, context),
    captures: upsertById(data.captures, toStoredCapture(context.capture, decision)),
  };
}
