import { buildOffering } from '../../../test/buildOffering';
import { classifyNotification } from './classifyNotification';

const LISTING_DAY = new Date('2026-09-10T09:05:00+09:00');
const ALLOCATION = '공모주 배정 안내\n종목명: 가나바이오\n배정수량: 30주';
const SALE = '매도 체결 안내\n종목명: 가나바이오\n체결수량: 5주\n체결단가: 30,000원';

function classifyBody(body: string) {
  return classifyNotification(
    { packageName: 'com.kakao.talk', title: '교보증권', body },
    [buildOffering()],
    LISTING_DAY,
  );
}

describe('unknown wording', () => {
  it.each([
    ['before the label of the quantity', ALLOCATION.replace('배정수량', '법인 배정수량')],
    ['joined to the heading', ALLOCATION.replace('배정 안내', '가배정 안내')],
    ['after the quantity', `${ALLOCATION} (조정 대상)`],
    ['before the label of the name', ALLOCATION.replace('종목명', '유사 종목명')],
    ['in a heading on a routine topic', ALLOCATION.replace('안내', '유예 및 환불 안내')],
    ['in a line above the fields', `연습용 화면입니다.\n${ALLOCATION}`],
    ['in a word of 400 syllables', `${'금일'.repeat(199)}한정\n${ALLOCATION}`],
    ['in a count of stocks', ALLOCATION.replace('안내', '안내 (2종목)')],
    ['in a status field', `${ALLOCATION}\n단계: 검토`],
    ['in a footnote about the allocation', `${ALLOCATION}\n이번 배정은 백지화되었습니다.`],
    ['in a refund note about the allocation', `${ALLOCATION}\n배정 재검토로 환불이 미뤄집니다.`],
    ['in a refund note that retracts the message', `${ALLOCATION}\n청약 철회로 전액 환불됩니다.`],
    ['in a rule for all customers', '가나바이오 공모주는 증거금 480만원마다 1주가 배정되었습니다.'],
    ['in a rate per amount', '가나바이오 공모주는 증거금 480만원당 1주가 배정되었습니다.'],
    ['in a statement that nothing was allotted', '가나바이오 공모주는 아직 배정되지 않았습니다.'],
    ['in the ending of the verb', '가나바이오 공모주 2주가 배정되었다면 연락 주세요.'],
    ['in the heading of a cancelled sale', SALE.replace('안내', '취소')],
    ['in the heading of a settlement notice', `결제 안내\n${SALE}`],
    ['in the side of a sale', SALE.replace('매도', '대주매도')],
    ['before the price', SALE.replace('체결단가:', '시초 호가')],
    ['after the price', `${SALE} 안팎`],
    ['beside the unlabelled name in a sale', '가나바이오 반대매매 5주 30,000원 매도체결'],
  ])('needs review %s', (_description, body) => {
    expect(classifyBody(body)).toMatchObject({ kind: 'needsReview', reason: 'ambiguous' });
  });

  it.each([
    ['a greeting', `늘 함께해 주셔서 진심으로 감사드립니다.\n${ALLOCATION}`],
    ['a field with a number', `접수 일련번호: 4471\n${ALLOCATION}`],
    ['a refund note', `${ALLOCATION}\n환불금은 영업일 새벽에 순차적으로 들어옵니다.`],
    ['a deposit note', `${ALLOCATION}\n배정된 주식은 상장 하루 전 저녁에 입고됩니다.`],
    ['a legal note', `${ALLOCATION}\n과거의 수익률이 미래를 보장하지 않습니다.`],
    ['a link', `${ALLOCATION}\n배정내역 조회 https://example.invalid/a?b=1`],
  ])('is accepted in %s', (_description, body) => {
    expect(classifyBody(body)).toMatchObject({ kind: 'allocation', quantity: 30 });
  });

  it('needs review as the label of a further share count in a sale', () => {
    expect(classifyBody(`${SALE}\n복구: 2주`).kind).toBe('needsReview');
  });
});

describe('an ellipsis', () => {
  it.each([
    ['directly after the quantity', `${ALLOCATION}…`],
    ['in a remark on the quantity', `${ALLOCATION} (청…`],
    ['after a separator', `${ALLOCATION} / …`],
    ['directly after the price', `${SALE}…`],
    ['in the label of a second stock', `${ALLOCATION}\n종목…`],
    ['in the name of a second stock', '공모주 배정 안내\n가나바이오 2주 배정\n한빛소…'],
    ['in a second account', `${ALLOCATION}\n계좌: 22…`],
    ['in the first item of a list', `${ALLOCATION.replace('종목명', '1) 종목명')}\n환불금: 9…`],
  ])('needs review %s', (_description, body) => {
    expect(classifyBody(body)).toMatchObject({ kind: 'needsReview', reason: 'truncated' });
  });

  it.each([
    ['a later refund field', `${ALLOCATION}\n환불금: 96,0…`],
    ['a note', `${ALLOCATION}\n※ 이 상품은 운용 실적에…`],
  ])('is accepted in %s', (_description, body) => {
    expect(classifyBody(body)).toMatchObject({ kind: 'allocation', quantity: 30 });
  });
});
