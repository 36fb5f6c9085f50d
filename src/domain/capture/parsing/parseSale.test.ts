import { parseMessage } from './parseMessage';

describe('a sell execution', () => {
  it.each([
    ['prose', '누리셀 4주가 30,500원에 매도 체결되었습니다.'],
    ['a price per share', '누리셀 4주를 주당 30,500원에 팔았어요. 총 122,000원'],
    ['a part of an order', '누리셀 매도 10주 중 4주 체결, 체결가 30,500원'],
    ['order fields', '매도 체결\n체결수량: 4주\n미체결수량: 6주\n주문단가: 30,000원\n체결단가: 30,500원'],
    ['fees', '매도 체결\n수량: 4주\n단가: 3만 500원\n수수료: 90원'],
    ['a label that names both sides', '매도/매수: 매도\n체결수량: 4주\n체결단가: 30,500원'],
  ])('is read from a message with %s', (_description, text) => {
    expect(parseMessage(text)).toMatchObject({ quantity: 4, unitPrice: 30_500, reviewReason: null });
  });

  it('reports the progress of its order', () => {
    const text =
      '매도 일부체결\n체결수량: 2주\n체결단가: 9,000원\n주문수량: 9주\n누적체결수량: 6주\n주문번호: 77';

    expect(parseMessage(text)).toMatchObject({
      orderNumber: '77',
      orderProgress: { orderedQuantity: 9, cumulativeQuantity: 6, isComplete: false },
    });
  });

  it.each([
    ['two executions', '매도체결\n누리셀 2주 30,000원\n한빛소재 2주 30,000원'],
    ['a contradictory amount', '매도 체결\n체결수량: 5주\n체결단가: 30,000원\n체결금액: 90,000원'],
  ])('is ambiguous with %s', (_description, text) => {
    expect(parseMessage(text)?.reviewReason).toBe('ambiguous');
  });

  it('has no quantity when one label has two numbers', () => {
    expect(parseMessage('매도체결\n체결수량: 4/10주\n체결단가: 29,950원')?.quantity).toBeNull();
  });
});

describe('the KB증권 override', () => {
  const text = '종목명: 누리셀\n주문수량: 7주\n체결금액: 21,000원\n내용: 매도체결(4410)';

  it('reads 주문수량 as the quantity and 체결금액 as the unit price', () => {
    expect(parseMessage(text, 'KB증권')).toMatchObject({ quantity: 7, unitPrice: 21_000 });
  });

  it('does not apply to another brokerage', () => {
    expect(parseMessage(text, '교보증권')).toMatchObject({ quantity: null, unitPrice: null });
  });
});

describe('another trade message', () => {
  it.each([
    ['a purchase', '매수 체결\n체결수량: 5주\n체결단가: 30,000원\n※ 매도 시 세금이 부과됩니다.'],
    ['an order receipt', '체결알림\n누리셀 매도 5주 30,000원 주문 접수'],
    ['a promise of a result', '누리셀 5주 30,000원 매도 주문 완료. 체결되는 대로 알려드릴게요.'],
    ['an unfilled order', '매도 체결\n체결수량: 0주\n미체결수량: 3주'],
    ['a foreign stock', '매도 체결\n체결수량: 2주\n체결단가: $240.10'],
  ])('is not parsed: %s', (_description, text) => {
    expect(parseMessage(text)).toBeNull();
  });
});
