const COLUMN_LABEL =
  /^(?:종목|계좌|청약|신청|배정|균등|비례|공모가|환불|총|합계|구분|매매|주문|체결|미체결|수량|단가)[가-힣 ]{0,6}(?:\([주원]\))?$/;
const QUANTITY_COLUMN_LABEL = /수량|주수|주식수|^(?:배정|체결)$/;
const RULE_LINE = /^[-=─━_|+ ]{3,}$/;
const LEADING_BULLET = /^[^가-힣A-Za-z\d(]+/;

function splitCells(row: string, separator: string): string[] {
  return row
    .split(separator)
    .map((cell) => cell.trim())
    .filter((cell) => cell !== '');
}

/** Returns one `label: value` line per column, or null when `header` and `row` do not form a table. */
function pairCells(header: string, row: string): string | null {
  const separator = ['|', '/'].find((candidate) => header.includes(candidate)) ?? ' ';
  const labels = splitCells(header.replace(LEADING_BULLET, ''), separator);
  if (labels.length < 2 || !labels.every((label) => COLUMN_LABEL.test(label))) return null;

  const values = splitCells(row, separator);
  // `청약 배정 수량` is one label with spaces, not three columns.
  const isSingleLabel =
    separator === ' ' && !/^(?:종목|계좌)/.test(header) && labels.some(({ length }) => length < 3);
  const hasQuantityColumn = labels.some((label) => QUANTITY_COLUMN_LABEL.test(label));
  if (values.length !== labels.length || !/\d/.test(row) || isSingleLabel || !hasQuantityColumn) return null;
  return labels.map((label, index) => `${label}: ${values[index]}`).join('\n');
}

/** Handles `청약수량/배정수량: 20주/3주`. */
function pairInlineCells(line: string): string | null {
  const colonIndex = line.indexOf(':');
  return colonIndex === -1 ? null : pairCells(line.slice(0, colonIndex), line.slice(colonIndex + 1));
}

/** Rewrites tabular layouts so that every value directly follows its own label. */
export function expandTables(text: string): string {
  const outputLines: string[] = [];
  let header = '';
  for (const line of text.split('\n').filter((candidate) => !RULE_LINE.test(candidate))) {
    const expandedRow = pairCells(header, line);
    if (expandedRow === null) header = line;
    else if (outputLines.at(-1) === header) outputLines.pop();
    outputLines.push(expandedRow ?? pairInlineCells(line) ?? line);
  }
  return outputLines.join('\n');
}
