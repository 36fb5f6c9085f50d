import fc from 'fast-check';
import { buildOffering } from '../../../test/buildOffering';
import { classifyNotification } from './classifyNotification';

const SEED = 20_260_910;
const LISTING_DAY = new Date('2026-09-10T09:05:00+09:00');
const OFFERINGS = [buildOffering({ finalPrice: null })];

function classifyBody(body: string) {
  return classifyNotification(
    { packageName: 'com.kakao.talk', title: '교보증권', body },
    OFFERINGS,
    LISTING_DAY,
  );
}

/** Returns the distinct values that any prefix of `body` records, with or without an ellipsis. */
function listRecordedValues(body: string) {
  const prefixes = Array.from({ length: body.length }, (_, index) => body.slice(0, index + 1));
  const values = [...prefixes, ...prefixes.map((prefix) => `${prefix}…`)]
    .map(classifyBody)
    .flatMap((result) =>
      result.kind === 'ignored' || result.kind === 'needsReview'
        ? []
        : [`${result.quantity} at ${result.unitPrice}`],
    );
  return [...new Set(values)];
}

function fillTemplate(template: string, values: Record<string, number>) {
  return template.replace(/\{(\w+)\}/g, (_, key) => values[key]?.toLocaleString('en-US') ?? '');
}

it('never throws', () => {
  const words =
    '공모주 청약 배정 수량 균등 비례 종목명 가나바이오 매도 체결 단가 계좌 주 원 만 : / | , . ( ) [ ] * …';
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...words.split(' '), ' ', '\n'), weight: 8 },
    { arbitrary: fc.nat().map(String), weight: 2 },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  );

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 80, size: 'max' }), (fragments) => {
      expect(() => classifyBody(fragments.join(''))).not.toThrow();
    }),
    { seed: SEED, numRuns: 1_000 },
  );
});

it.each([
  '공모주 배정 안내\n종목명: 가나바이오\n청약수량: {subscribed}주\n배정수량: {total}주\n환불일: 9/4',
  '공모주 배정 안내\n종목명: 가나바이오\n균등배정: {equal}주\n비례배정: {proportional}주\n합계: {total}주',
  '공모주 배정 안내\n종목명: 가나바이오\n배정수량(주): {total}\n청약수량(주): {subscribed}',
  '공모주 배정 안내\n종목명 | 청약수량 | 배정수량\n가나바이오 | {subscribed}주 | {total}주',
  '가나바이오 공모주 배정\n청약수량/배정수량: {subscribed}주/{total}주',
  '가나바이오 청약 {subscribed}주 배정 {total}주',
  '청약하신 가나바이오 {subscribed}주 중 {total}주가 배정되었습니다.',
])('never records a different quantity from a truncated %j', (template) => {
  const counts = fc.record({ equal: fc.nat(30), proportional: fc.integer({ min: 1, max: 20_000 }) });

  fc.assert(
    fc.property(counts, ({ equal, proportional }) => {
      const total = equal + proportional;
      const body = fillTemplate(template, { equal, proportional, total, subscribed: total * 10 });

      expect(listRecordedValues(body)).toEqual([`${total} at null`]);
    }),
    { seed: SEED, numRuns: 15 },
  );
});

it.each([
  '매도 체결\n종목명: 가나바이오\n주문수량: {ordered}주\n체결수량: {quantity}주\n체결단가: {price}원',
  '매도 체결\n종목명: 가나바이오\n체결단가: {price}\n체결수량: {quantity}\n',
  '매도체결 가나바이오 {ordered}주 중 {quantity}주 {price}원',
])('never records a different sale from a truncated %j', (template) => {
  const execution = fc.record({
    quantity: fc.integer({ min: 1, max: 20_000 }),
    // A longer price without 원 can be cut at a comma, which only the offer price check detects.
    price: fc.integer({ min: 1_000, max: 999_999 }),
  });

  fc.assert(
    fc.property(execution, ({ quantity, price }) => {
      const body = fillTemplate(template, { quantity, price, ordered: quantity + 5 });

      expect(listRecordedValues(body)).toEqual([`${quantity} at ${price}`]);
    }),
    { seed: SEED, numRuns: 15 },
  );
});
