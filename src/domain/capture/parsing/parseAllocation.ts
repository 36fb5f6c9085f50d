import type { ReviewReason } from '../capturedMessage';
import { endsWithEllipsis } from './clauses';
import { extractStatement } from './messageText';
import type { ParsedContent } from './parsedMessage';
import { readAllottedQuantity, type QuantityReading } from './readAllottedQuantity';

/** Rights offerings, bonds, funds and dividends, which are allotted too. */
const OTHER_PRODUCT =
  /[유무]상 ?(?:증자|청약)|(?<!공모주? ?[/·(] ?)실권주|신주인수권|주주 ?(?:배정|우선)|구주주|\b[ED]L[SB]\b|채권|국채|[회환]사채|펀드|배당금/;

/** Receipts, schedules, estimates and promotions, which mention an allocation that has not happened. */
const BEFORE_ALLOCATION =
  /청약[이을]? ?(?:정상(?:적으로)? ?)?(?:접수|완료|신청(?! ?(?:수량|주수|하신|하셨던))|예약|취소|마감|일정|예정|시작|개시|안내|했어요|첫날|마지막)|경쟁률 ?(?:안내|현황)|예상|이벤트/;
/** A notice for all customers, whose 균등 and 비례 figures describe the whole offering. */
const PUBLIC_NOTICE = /청약 ?일정|경쟁률 ?(?:안내|현황)/;
/** A heading such as `배정 안내`, or a verb in the past tense. It overrides BEFORE_ALLOCATION. */
const RESULT_ANNOUNCEMENT =
  /(?<!예상 ?(?:균등 ?)?)배정 ?(?:및 ?[가-힣]{2,4} ?)?(?:결과|내역)? ?(?:안내|통보|통지|알림)(?![가-힣]| ?예정| ?:)|배정[이을]? ?(?:되었|되셨|됐|받았|받으셨|완료(?! ?[후시]))|(?:(?:배정|청약) ?결과|(?:공모주|청약) ?배정)[\]>]?\n/;
/** Weaker evidence of a result, which is enough for the inbox. */
const RESULT_MENTION =
  /배정[이은]? ?(?:결과|내역|주식|금액|확정|끝났|취소|정정)|미배정|수량|주수|종목명|\d ?주(?! ?(?:이상|이내|[간일당]))/;

/** An outstanding payment or an estimate, even in a footnote on a routine topic. */
const PROVISIONAL_WORDINGS = [
  /(?:추가 ?(?:납입|납부|입금)|미수금)(?![가-힣 ]{0,8}(?:\(원\))? ?:? ?(?:0(?![\d,./월-])|없|해당 ?없|불필요))/, // Unless it is 0
  /미납|잔금|내실 금액|부족 ?금|(?:납입|납부|입금)[가-힣 ]{0,12}(?:확정|않으면)/,
  /잠정|예상 ?(?:배정|수량)|배정 ?(?:예상|예정(?!일))|\d주 ?\(?예[상정]/,
  / (?:균등|비례) ?배정 ?(?:결과 ?)?안내/, // A heading for one part
  /(?:수량|배정|결과)[은이는]? [가-힣 ]{0,16}(?:변경될|변동될|달라질|다를) 수/,
];

function isProvisional(text: string): boolean {
  return PROVISIONAL_WORDINGS.some((wording) => wording.test(text));
}

function precedesAllocation(statement: string): boolean {
  return BEFORE_ALLOCATION.test(statement) && !RESULT_ANNOUNCEMENT.test(statement);
}

function reportsResult(text: string, statement: string, reading: QuantityReading): boolean {
  if (precedesAllocation(statement)) {
    const hasQuantity = reading.status === 'read' ? reading.quantity > 0 : reading.status !== 'absent';
    return hasQuantity && !PUBLIC_NOTICE.test(statement);
  }
  if (reading.status !== 'absent' || endsWithEllipsis(text)) return true;
  return RESULT_ANNOUNCEMENT.test(text) || RESULT_MENTION.test(text) || isProvisional(text);
}

function findReviewReason(text: string, statement: string, { status }: QuantityReading): ReviewReason | null {
  if (status !== 'read' && endsWithEllipsis(text)) return 'truncated';
  if (isProvisional(text) || precedesAllocation(statement)) return 'provisional';
  if (status === 'conflicting') return 'ambiguous';
  return status === 'read' ? null : 'missingField';
}

/** Returns null unless the normalized `text` reports the result of an IPO subscription. */
export function parseAllocation(text: string): ParsedContent | null {
  if (!text.includes('배정') || !/공모|청약/.test(text)) return null;
  const reading = readAllottedQuantity(text);
  const statement = reading.status === 'absent' ? text : extractStatement(text, reading.index);
  if (OTHER_PRODUCT.test(statement) || !reportsResult(text, statement, reading)) return null;
  return {
    messageType: 'allocation',
    quantity: reading.status === 'read' ? reading.quantity : null,
    unitPrice: null,
    priceMayBeTotal: false,
    orderProgress: null,
    reviewReason: findReviewReason(text, statement, reading),
    statement,
  };
}
