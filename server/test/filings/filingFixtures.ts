import { parseFilingDocument } from '../../src/filings/parseFilingDocument.ts';

export const CORP_CODE = '01234567';

/** Cells are separated by "|". A cell can start with its attributes: `COLSPAN="2">합계`. */
export function buildTable(...rows: string[]) {
  const buildCell = (cell: string) => (/^(COL|ROW)SPAN/.test(cell) ? `<TD ${cell}</TD>` : `<TD>${cell}</TD>`);
  const body = rows.map((row) => `<TR>${row.split('|').map(buildCell).join('')}</TR>`).join('\n');
  return `<TABLE BORDER="1"><TBODY>${body}</TBODY></TABLE>`;
}

export function buildFilingXml(...blocks: string[]) {
  return `<?xml version="1.0" encoding="utf-8"?>
<DOCUMENT>
<DOCUMENT-NAME ACODE="10001">증권신고서(지분증권)</DOCUMENT-NAME>
<COMPANY-NAME AREGCIK="${CORP_CODE}">주식회사 가나바이오</COMPANY-NAME>
<BODY>${blocks.join('\n')}</BODY>
</DOCUMENT>`;
}

export function buildDocument(...blocks: string[]) {
  return parseFilingDocument(buildFilingXml(...blocks));
}

export function buildParticipationTable(totalRate = '812.40') {
  return buildTable(
    'ROWSPAN="2">구 분|COLSPAN="2">국내 기관투자자|ROWSPAN="2">합 계',
    '운용사|기타',
    '수량|600,000|400,000|1,000,000',
    `경쟁률(주1)|487.44|324.96|${totalRate}`,
  );
}

export const CONFIRMED_TERMS_TITLE = '<TITLE>증권발행조건확정</TITLE>';
export const FINAL_PRICE_PARAGRAPH = '<P>1주당 확정공모가액을 <SPAN>12,000원</SPAN>으로 정했습니다.</P>';
