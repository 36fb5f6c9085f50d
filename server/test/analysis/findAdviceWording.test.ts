import { describe, expect, it } from 'vitest';
import { findAdviceWording } from '../../src/analysis/findAdviceWording.ts';

describe('findAdviceWording', () => {
  it.each([
    '청약 추천',
    '지금 매수하세요.',
    '상장일에 파세요.',
    '목표가는 높습니다.',
    '저평가 상태입니다.',
    '청약해 볼 만합니다.',
    '매도하는 것이 좋습니다.',
    '투자 매력이 큽니다.',
    '주가 상승이 기대됩니다.',
    'A strong BUY.',
    'The shares look undervalued.',
    'Investors should subscribe.',
    'We strongly recommend it.',
    'Demand was high. Sell on the first day.',
    'It is attractively priced.',
    'The price target is high.',
  ])('finds advice in "%s"', (text) => {
    expect(findAdviceWording(text)).not.toEqual([]);
  });

  it.each([
    '임직원에게 주식매수선택권을 부여했습니다.',
    '주식매수청구권이 있습니다.',
    '상품 추천 엔진을 개발합니다.',
    '청약은 샘플증권에서 받습니다.',
    '생산 설비에 투자합니다.',
    'It sells reagents to overseas buyers.',
    'It develops a recommendation engine.',
    'The offering has a buy-back option.',
    'Institutions agreed to hold their shares.',
  ])('accepts "%s"', (text) => {
    expect(findAdviceWording(text)).toEqual([]);
  });
});
