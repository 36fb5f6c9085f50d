import { describe, expect, it } from 'vitest';
import { extractBusinessSummary } from '../../src/filings/extractBusinessSummary.ts';
import { buildDocument, buildTable } from './filingFixtures.ts';

const SENTENCE = '당사는 진단 시약을 만듭니다.';

function readSummary(...blocks: string[]) {
  return extractBusinessSummary(buildDocument('<TITLE>1. 사업의 개요</TITLE>', ...blocks));
}

describe('extractBusinessSummary', () => {
  it('starts at the first sentence about the company', () => {
    expect(readSummary('<P>진단 시장은 넓습니다.</P>', `<P>${SENTENCE}&cr;병원에 공급합니다.</P>`)).toBe(
      `${SENTENCE} 병원에 공급합니다.`,
    );
  });

  it('omits headings, tables and notes', () => {
    const glossary = buildTable('시약|<P>검사에 쓰는 물질입니다.</P>');
    expect(readSummary('<P>가. 개요</P>', `<P>${SENTENCE}</P>`, glossary, '<P>※ 약어입니다.</P>')).toBe(
      SENTENCE,
    );
  });

  it('keeps a bare & and < as text', () => {
    const sentence = '당사는 R&D 센터에서 <가나키트>를 만듭니다.';
    expect(readSummary(`<P>${sentence}</P>`)).toBe(sentence);
  });

  it('ends at the last full sentence within 500 characters', () => {
    expect(readSummary(`<P>${SENTENCE.repeat(100)}</P>`)).toBe(Array(29).fill(SENTENCE).join(' '));
  });

  it('returns null without the section', () => {
    expect(extractBusinessSummary(buildDocument(`<P>${SENTENCE}</P>`))).toBeNull();
  });
});
