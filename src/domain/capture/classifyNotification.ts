import { toKstDate, type KstDate } from '../kst';
import { isBeforeListing, type Offering } from '../offering';
import type { ReviewReason } from './capturedMessage';
import type { BrokerageMessage, Classification, MessageFields } from './classification';
import { isPlausibleSalePrice } from './isPlausibleSalePrice';
import { listNameKeys, MATCH_WINDOW_DAYS, matchOfferings } from './matchOfferings';
import { KAKAOTALK_PACKAGE, toRawText, type NotificationContent } from './notificationText';
import { findUnknownWords } from './parsing/findUnknownWords';
import type { ParsedMessage } from './parsing/parsedMessage';
import { parseMessage } from './parsing/parseMessage';
import { findSenderBrokerage } from './sender';

/** The placeholders of Android 15 and of KakaoTalk with previews turned off. */
const HIDDEN_CONTENT =
  /^(?:민감한 알림 콘텐츠 숨김|Sensitive notification content hidden|(?:새로운 |새 )?메시지가 (?:도착했습니다|있습니다)|(?:You have a )?new message)\.?$/i;

/** Tells a forwarded or imitated template from chat about an allocation. */
function isTemplate({ brokerage, stockName }: ParsedMessage, { title, body }: NotificationContent): boolean {
  return (
    brokerage !== null || stockName !== null || body.includes('고객님') || findSenderBrokerage(title) !== null
  );
}

function requestReview(fields: MessageFields, reason: ReviewReason): BrokerageMessage {
  return { ...fields, kind: 'needsReview', reason };
}

function classifyMatchedMessage(message: ParsedMessage, offering: Offering, date: KstDate): BrokerageMessage {
  const fields = { ...message, offeringId: offering.id, stockName: offering.name };
  const { brokerage, quantity, unitPrice, reviewReason } = message;
  if (reviewReason !== null) return requestReview(fields, reviewReason);
  if (brokerage === null || quantity === null) return requestReview(fields, 'missingField');
  if (findUnknownWords(message, listNameKeys(offering)).length > 0) return requestReview(fields, 'ambiguous');
  if (message.messageType === 'allocation') {
    return { ...fields, kind: quantity === 0 ? 'zeroAllocation' : 'allocation', brokerage, quantity };
  }
  if (unitPrice === null) return requestReview(fields, 'missingField');
  if (isBeforeListing(date, offering)) return requestReview(fields, 'ambiguous');
  if (!isPlausibleSalePrice(message, offering, date)) return requestReview(fields, 'implausiblePrice');
  return { ...fields, kind: 'sale', brokerage, quantity, unitPrice };
}

function classifyMessage(message: ParsedMessage, offerings: Offering[], date: KstDate): BrokerageMessage {
  const isSale = message.messageType === 'sale';
  const windowDays = isSale ? Infinity : MATCH_WINDOW_DAYS;
  const [offering, secondOffering] = matchOfferings(message.nameKeys, offerings, date, windowDays);
  if (offering && !secondOffering) return classifyMatchedMessage(message, offering, date);

  const fields = { ...message, offeringId: null };
  if (isSale && !offering) return { ...fields, kind: 'ignored', reason: 'unknownStock' };
  return requestReview(fields, message.reviewReason ?? (offering ? 'multipleMatches' : 'noMatch'));
}

/** Classifies a notification that was received at `now`, without regard to the user's records. */
export function classifyNotification(
  notification: NotificationContent,
  offerings: Offering[],
  now: Date,
): Classification {
  if (notification.packageName !== KAKAOTALK_PACKAGE) return { kind: 'ignored', reason: 'otherApp' };
  if (HIDDEN_CONTENT.test(notification.body.trim())) return { kind: 'ignored', reason: 'hiddenContent' };

  const sender = findSenderBrokerage(notification.title, notification.subText);
  const message = parseMessage(toRawText(notification), sender);
  if (!message || !isTemplate(message, notification)) return { kind: 'ignored', reason: 'unrelated' };

  const brokerage = message.brokerage ?? sender;
  // This reason replaces any other, since it is what excludes a capture from rematching.
  const reviewReason = sender !== null && sender === brokerage ? message.reviewReason : 'unverifiedSender';
  return classifyMessage({ ...message, brokerage, reviewReason }, offerings, toKstDate(now));
}
