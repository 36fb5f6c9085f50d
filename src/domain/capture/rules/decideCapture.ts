import { toKstDate } from '../../kst';
import type { Offering } from '../../offering';
import type { PersonalData } from '../../personalData';
import type { UnmatchedCapture } from '../capturedMessage';
import type { BrokerageMessage } from '../classification';
import { matchOfferings } from '../matchOfferings';
import { decideAllocation } from './decideAllocation';
import { decideSale } from './decideSale';
import type { Decision } from './decision';
import { findStockRecords } from './findStockRecords';

/** A classified message. Its `id` is new on arrival, and that of its inbox item when it is matched again. */
export interface ClassifiedCapture extends Pick<UnmatchedCapture, 'id' | 'hash' | 'receivedAt' | 'rawText'> {
  message: BrokerageMessage;
}

/** Compares a classified message with the user's records. */
export function decideCapture(
  data: PersonalData,
  capture: ClassifiedCapture,
  offerings: Offering[],
): Decision {
  const { message } = capture;
  const sameTextCaptures = data.captures.filter(({ id, hash }) => hash === capture.hash && id !== capture.id);
  const isRepeatedText = sameTextCaptures.length > 0;
  const isRedelivery = sameTextCaptures.some(({ receivedAt }) => receivedAt === capture.receivedAt);
  // Two real executions can have the same text, so only its time identifies a sale message.
  if (message.messageType === 'sale' ? isRedelivery : isRepeatedText) return { action: 'ignore' };

  const date = toKstDate(new Date(capture.receivedAt));
  const matchedOfferings = matchOfferings(message.nameKeys, offerings, date).filter(
    ({ id }) => message.offeringId === null || id === message.offeringId,
  );
  const records = findStockRecords(data, message, matchedOfferings);
  switch (message.kind) {
    case 'allocation':
    case 'zeroAllocation':
      return decideAllocation(data, message, records.stockAllocations);
    default:
      return message.kind === 'needsReview' && message.messageType === 'allocation'
        ? { action: 'requestReview', reason: message.reason }
        : decideSale(message, { ...records, data, date, isRepeatedText });
  }
}
