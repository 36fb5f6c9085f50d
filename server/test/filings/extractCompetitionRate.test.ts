import { describe, expect, it } from 'vitest';
import { extractCompetitionRate } from '../../src/filings/extractCompetitionRate.ts';
import { buildDocument, buildParticipationTable, buildTable } from './filingFixtures.ts';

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
