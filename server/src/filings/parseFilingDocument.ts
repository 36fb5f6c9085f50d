import { loadBuffer, type CheerioAPI } from 'cheerio';
import { removeWhitespace, type Block, type FilingDocument } from './filingDocument.ts';
import { expandMergedCells, type Table } from './table.ts';

// cheerio does not export its element type.
type Element = ReturnType<ReturnType<CheerioAPI['root']>['children']>[number];

const CELL_TAGS = ['td', 'th', 'te', 'tu'];
const ROW_GROUP_TAGS = ['thead', 'tbody', 'tfoot'];
const MAX_CELL_SPAN = 100;
const LINE_BREAK_ENTITY = '&cr;';

function getChildElements(parent: Element, tagNames: string[]): Element[] {
  return parent.children.filter((node): node is Element => 'attribs' in node && tagNames.includes(node.name));
}

function readText($: CheerioAPI, element: Element): string {
  return $.text([element]).replaceAll(LINE_BREAK_ENTITY, ' ').normalize();
}

function parseSpan(attribute = '1'): number {
  return Math.min(Math.max(Number.parseInt(attribute, 10) || 1, 1), MAX_CELL_SPAN);
}

function readTable($: CheerioAPI, table: Element): Table {
  const rows = [table, ...getChildElements(table, ROW_GROUP_TAGS)].flatMap((rowGroup) =>
    getChildElements(rowGroup, ['tr']),
  );
  return expandMergedCells(
    rows.map((row) =>
      getChildElements(row, CELL_TAGS).map((cell) => ({
        text: removeWhitespace(readText($, cell)),
        columnSpan: parseSpan(cell.attribs.colspan),
        rowSpan: parseSpan(cell.attribs.rowspan),
      })),
    ),
  );
}

function readBlock($: CheerioAPI, element: Element): Block {
  if (element.name === 'table') return { kind: 'table', table: readTable($, element) };
  const text = readText($, element).replace(/\s+/g, ' ').trim();
  return { kind: element.name === 'title' ? 'title' : 'paragraph', text };
}

export function parseFilingDocument(xml: Buffer): FilingDocument {
  // DART documents contain bare "&" and "<". htmlparser2 keeps both as text when xmlMode is off.
  const $ = loadBuffer(xml, {
    xml: { xmlMode: false, recognizeSelfClosing: true, recognizeCDATA: true },
    encoding: { defaultEncoding: 'utf-8' },
  });
  return {
    documentName: removeWhitespace($('document-name').text()),
    corpCode: $('company-name').attr('aregcik')?.trim() ?? null,
    blocks: $('title, table, p:not(table p)')
      .toArray()
      .map((element) => readBlock($, element)),
    compactText: removeWhitespace($.text()).replaceAll(LINE_BREAK_ENTITY, '').normalize(),
  };
}
