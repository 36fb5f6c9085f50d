import { buildOffering } from '../../../test/buildOffering';
import { EXAMPLE_NOTIFICATION, NOW } from '../../../test/builders';
import { classifyNotification } from './classifyNotification';
import type { NotificationContent } from './notificationText';

const LISTING_DAY = new Date('2026-09-10T09:05:00+09:00');

function classifyExample(overrides: Partial<NotificationContent>, offerings = [buildOffering()], now = NOW) {
  return classifyNotification({ ...EXAMPLE_NOTIFICATION, ...overrides }, offerings, now);
}

describe('the sender check', () => {
  it("accepts the specification's example", () => {
    expect(classifyExample({})).toMatchObject({
      kind: 'allocation',
      offeringId: 'o_101',
      brokerage: '샘플증권',
      quantity: 12,
    });
  });

  it('ignores another app', () => {
    expect(classifyExample({ packageName: 'com.kakao.story' })).toEqual({
      kind: 'ignored',
      reason: 'otherApp',
    });
  });

  it('ignores chat about an allocation', () => {
    expect(classifyExample({ title: '동생', body: '가나바이오 공모주 2주 배정됐어' }).kind).toBe('ignored');
  });

  it.each([
    ['a person', { title: '동생', body: `공모주 배정 안내\n${EXAMPLE_NOTIFICATION.body}` }],
    ['a group chat', { subText: '공모주 모임' }],
    ['a channel with a different name', { title: '행운증권', body: '[교보증권] 가나바이오 공모주 2주 배정' }],
  ])('sends a template from %s to review', (_description, overrides) => {
    expect(classifyExample(overrides)).toMatchObject({ kind: 'needsReview', reason: 'unverifiedSender' });
  });
});

describe('offering matching', () => {
  it.each([
    ['2026-08-31T23:59:00+09:00', 'needsReview'],
    ['2026-09-01T00:00:00+09:00', 'allocation'],
    ['2026-09-15T23:59:00+09:00', 'allocation'],
    ['2026-09-16T00:00:00+09:00', 'needsReview'],
  ])('classifies a message at %s as %s when subEnd is 2026-09-01', (time, expectedKind) => {
    expect(classifyExample({}, [buildOffering()], new Date(time)).kind).toBe(expectedKind);
  });

  it('matches an alias', () => {
    const offering = buildOffering({ name: '가나생명과학', aliases: ['가나바이오'] });

    expect(classifyExample({}, [offering]).kind).toBe('allocation');
  });

  it('skips a withdrawn offering of the same name', () => {
    const offerings = [buildOffering({ id: 'o_withdrawn', status: 'withdrawn' }), buildOffering()];

    expect(classifyExample({}, offerings)).toMatchObject({ kind: 'allocation', offeringId: 'o_101' });
  });

  it('reports two active offerings of the same name', () => {
    const offerings = [buildOffering({ id: 'o_102' }), buildOffering()];

    expect(classifyExample({}, offerings)).toMatchObject({ reason: 'multipleMatches', offeringId: null });
  });

  it('finds an unlabelled name that is followed by a particle', () => {
    expect(classifyExample({ body: '청약하신 (주)가나 바이오의 배정수량은 3주입니다.' }).kind).toBe(
      'allocation',
    );
  });

  it.each([
    ['the start of a longer name', '청약하신 가나바이오 파마 공모주 2주가 배정되었습니다.'],
    ['the end of a longer name', '청약하신 한빛 가나바이오 공모주 2주가 배정되었습니다.'],
    [
      'a name in a footnote',
      '한빛소재 공모주 2주가 배정되었습니다.\n가나바이오 공모주 결과는 내일 나옵니다.',
    ],
    ['a cut-off name', '배정수량: 2주\n종목명: 가나바이오…'],
  ])('does not match %s', (_description, body) => {
    expect(classifyExample({ body })).toMatchObject({ kind: 'needsReview', offeringId: null });
  });
});

describe('a sale', () => {
  function classifySale(body: string, now = LISTING_DAY) {
    return classifyExample({ title: '교보증권', body }, [buildOffering()], now);
  }

  it('matches months after the listing', () => {
    const classification = classifySale('매도체결 가나바이오 3주 55,000원', new Date('2027-03-02T01:00:00Z'));

    expect(classification).toMatchObject({
      kind: 'sale',
      offeringId: 'o_101',
      quantity: 3,
      unitPrice: 55_000,
    });
  });

  it('is ignored for a stock outside the catalogue', () => {
    expect(classifySale('매도체결 한빛소재 3주 20,000원').kind).toBe('ignored');
  });

  it("needs review above the listing day's price limit", () => {
    expect(classifySale('매도체결 가나바이오 3주 48,050원')).toMatchObject({ reason: 'implausiblePrice' });
  });

  it.each(['7,200', '48,000'])("is accepted at the listing day's limit of %s KRW", (price) => {
    expect(classifySale(`매도체결 가나바이오 3주 ${price}원`).kind).toBe('sale');
  });

  it('needs review when its price can be the total', () => {
    expect(classifySale('가나바이오 2주를 40,000원에 팔았어요')).toMatchObject({
      reason: 'implausiblePrice',
    });
  });

  it('needs review before the listing date', () => {
    expect(classifySale('매도체결 가나바이오 3주 20,000원', NOW).kind).toBe('needsReview');
  });
});
