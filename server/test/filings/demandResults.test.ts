import { describe, expect, it } from 'vitest';
import { extractCompetitionRate } from '../../src/filings/extractCompetitionRate.ts';
import { extractFinalPrice } from '../../src/filings/extractFinalPrice.ts';
import { extractLockupRate } from '../../src/filings/extractLockupRate.ts';
import {
  buildDocument,
  buildParticipationTable,
  buildTable,
  CONFIRMED_TERMS_TITLE,
  FINAL_PRICE_PARAGRAPH,
} from './filingFixtures.ts';

describe('extractFinalPrice', () => {
  it('takes the corrected price of an amendment', () => {
    const oldParagraph = '<P>확정공모가액을 11,000원으로 정했습니다.</P>';
    const document = buildDocument(CONFIRMED_TERMS_TITLE, oldParagraph, FINAL_PRICE_PARAGRAPH);
    expect(extractFinalPrice(document)).toBe(12_000);
  });

  it('returns null for a filing that does not confirm the terms', () => {
    expect(extractFinalPrice(buildDocument(FINAL_PRICE_PARAGRAPH))).toBeNull();
  });

  it.each([
    '확정공모가액을 정할 예정이며 액면가는 500원입니다.',
    '확정공모가액을 10,000원으로 가정했습니다.',
    '확정공모가액을 10,000원 ~ 12,000원에서 정합니다.',
    '확정공모가액을 12.000원으로 정했습니다.',
  ])('returns null for "%s"', (sentence) => {
    expect(extractFinalPrice(buildDocument(CONFIRMED_TERMS_TITLE, `<P>${sentence}</P>`))).toBeNull();
  });
});

describe('extractCompetitionRate', () => {
  it.each(['1,012.45', '1,012.45 : 1'])('reads the total cell "%s"', (cell) => {
    expect(extractCompetitionRate(buildDocument(buildParticipationTable(cell)))).toBe(1012.45);
  });

  it.each(['TH', 'TE', 'TU'])('reads %s cells', (tag) => {
    expect(extractCompetitionRate(buildDocument(buildParticipationTable().replaceAll('TD', tag)))).toBe(
      812.4,
    );
  });

  it('reads a table nested in a cell', () => {
    expect(extractCompetitionRate(buildDocument(buildTable(buildParticipationTable())))).toBe(812.4);
  });

  it('takes the corrected table of an amendment', () => {
    const document = buildDocument(buildParticipationTable('700.00'), buildParticipationTable());
    expect(extractCompetitionRate(document)).toBe(812.4);
  });

  it('returns null without a total column', () => {
    const table = buildTable('구분|국내 기관|해외 기관', '경쟁률|700.00|112.40');
    expect(extractCompetitionRate(buildDocument(table))).toBeNull();
  });

  it('ignores the retail subscription rate', () => {
    const table = buildTable('구분|기관투자자|일반투자자|합계', '경쟁률|1.00|900.00|225.75');
    expect(extractCompetitionRate(buildDocument(table))).toBeNull();
  });
});

describe('extractLockupRate', () => {
  const domesticPart = buildTable(
    'ROWSPAN="2">구분|COLSPAN="2">국내 기관투자자',
    '건수|수량',
    '미확약|70|700,000',
    '합계|80|800,000',
  );
  const readRate = (...parts: string[]) =>
    extractLockupRate(buildDocument(buildParticipationTable(), ...parts));

  it('reads the overall total column of a split table', () => {
    const foreignPart = buildTable(
      'ROWSPAN="2">구분|COLSPAN="2">외국 기관투자자|COLSPAN="2">합계',
      '건수|수량|건수|수량',
      '미확약|15|176,540|85|876,540',
      '계|20|200,000|100|1,000,000',
    );
    expect(readRate(domesticPart, foreignPart)).toBe(12.35);
  });

  it('reads a total column group without sub-headers', () => {
    const foreignPart = buildTable(
      'ROWSPAN="2">구분|COLSPAN="2">외국 기관투자자|COLSPAN="2" ROWSPAN="2">합계',
      '건수|수량',
      '미확약|15|150,000|85|850,000',
      '계|20|200,000|100|1,000,000',
    );
    expect(readRate(domesticPart, foreignPart)).toBe(15);
  });

  it('adds the parts when there is no overall total column', () => {
    expect(readRate(domesticPart, buildTable('구분|수량', '미확약|-', '합계|200,000'))).toBe(30);
  });

  it('returns 0 when no institution committed', () => {
    expect(readRate(buildTable('구분|수량', '미확약|1,000,000', '합계|1,000,000'))).toBe(0);
  });

  it('returns null when the parts do not add up to the requested quantity', () => {
    expect(readRate(domesticPart)).toBeNull();
  });
});
