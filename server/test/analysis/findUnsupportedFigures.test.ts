import { describe, expect, it } from 'vitest';
import { buildAnalysisFacts } from '../../src/analysis/buildAnalysisFacts.ts';
import { findUnsupportedFigures } from '../../src/analysis/findUnsupportedFigures.ts';
import { buildSource } from './analysisFixtures.ts';

describe('findUnsupportedFigures in Korean', () => {
  const facts = buildAnalysisFacts(buildSource(), 'ko');

  it.each([
    '희망 공모가는 10,000~12,000원입니다.',
    '희망 공모가는 10,000원-12,000원입니다.',
    '1만 2,000원에 200만 주를 공모합니다.',
    '경쟁률은 812.4 대 1, 확약 비율은 21.75%입니다.',
    '2025년 매출 240억 원 영업손실 34억 원 순이익 12.5억 원',
    '영업이익은 -34억원입니다.',
    '매출 240억원과 34억원의 영업손실을 냈습니다.',
    '영업손실은 2024년 79억원에서 2025년 34억원으로 줄었습니다.',
    '영업이익은 34억원 적자에서 5억원으로 돌아섰습니다.',
    '15개국에 수출합니다.',
  ])('accepts "%s"', (text) => {
    expect(findUnsupportedFigures(text, facts)).toEqual([]);
  });

  it.each([
    ['매출은 240만원입니다.', '240만원'],
    ['매출은 1조 240억원입니다.', '1조 240억원'],
    ['매출은 240억 달러입니다.', '240억 달러'],
    ['12,000주를 공모합니다.', '12,000주'],
    ['경쟁률은 21.75:1입니다.', '21.75:1'],
    ['매출이 15% 늘었습니다.', '15%'],
    ['영업이익은 34억원입니다.', '34억원'],
    ['순손실은 12.5억원입니다.', '12.5억원'],
    ['적자 끝에 34억원의 흑자를 냈습니다.', '34억원의 흑자'],
    ['2019년에 설립되었습니다.', '2019'],
    ['매출이 두 배로 늘었습니다.', '두 배'],
    ['매출은 삼백억원입니다.', '삼백억원'],
  ])('rejects "%s"', (text, expectedFigure) => {
    expect(findUnsupportedFigures(text, facts)).toEqual([expectedFigure]);
  });
});

describe('findUnsupportedFigures in English', () => {
  const facts = buildAnalysisFacts(buildSource(), 'en');

  it.each([
    'It posted an operating loss of ₩3.4 billion on revenue of KRW 24 billion.',
    'Revenue was 24 billion won, with a ₩3.4 billion operating loss.',
    'Operating income was -₩3.4 billion in 2025 and KRW -7.9 billion in 2024.',
    'Demand was 812.4 to 1 for 2 million shares at ₩10,000-₩12,000.',
    'It exports to 15 countries.',
  ])('accepts "%s"', (text) => {
    expect(findUnsupportedFigures(text, facts)).toEqual([]);
  });

  it.each([
    ['Revenue was ₩24 million.', '₩24 million'],
    ['Revenue was $24 billion.', '$24 billion'],
    ['Operating income was ₩3.4 billion.', '₩3.4 billion'],
    ['The net loss was ₩1.25 billion.', '₩1.25 billion'],
    ['Demand was 812.4 percent.', '812.4 percent'],
    ['Revenue doubled.', 'doubled'],
    ['Revenue was thirty billion won.', 'thirty billion'],
  ])('rejects "%s"', (text, expectedFigure) => {
    expect(findUnsupportedFigures(text, facts)).toEqual([expectedFigure]);
  });
});
