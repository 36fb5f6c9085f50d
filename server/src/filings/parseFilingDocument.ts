import { Parser, type Handler } from 'htmlparser2';
import { removeWhitespace, type FilingDocument } from './filingDocument.ts';
import { expandMergedCells, type TableCell } from './table.ts';

interface OpenElement {
  attributes: Record<string, string>;
  firstTextIndex: number;
}

const CELL_TAGS = ['td', 'th', 'te', 'tu'];
const MAX_CELL_SPAN = 100;
const LINE_BREAK_ENTITY = '&cr;';

function parseSpan(attribute = '1'): number {
  return Math.min(Math.max(Number.parseInt(attribute, 10) || 1, 1), MAX_CELL_SPAN);
}

/** Collects the blocks from parser events, because a DOM of a full statement takes hundreds of megabytes. */
export function parseFilingDocument(xml: string): FilingDocument {
  const document: FilingDocument = { documentName: '', corpCode: null, blocks: [], compactText: '' };
  const texts: string[] = [];
  const openElements: OpenElement[] = [];
  const openTables: TableCell[][][] = [];

  function closeElement(name: string, { attributes, firstTextIndex }: OpenElement): void {
    const readText = (): string => texts.slice(firstTextIndex).join('');
    const currentTable = openTables.at(-1);
    if (CELL_TAGS.includes(name)) {
      currentTable?.at(-1)?.push({
        text: removeWhitespace(readText()),
        columnSpan: parseSpan(attributes.colspan),
        rowSpan: parseSpan(attributes.rowspan),
      });
    } else if (name === 'table') {
      document.blocks.push({ kind: 'table', table: expandMergedCells(openTables.pop() ?? []) });
    } else if (name === 'title' || (name === 'p' && !currentTable)) {
      const text = readText().replace(/\s+/g, ' ').trim();
      document.blocks.push({ kind: name === 'title' ? 'title' : 'paragraph', text });
    } else if (name === 'document-name') {
      document.documentName = removeWhitespace(readText());
    } else if (name === 'company-name') {
      document.corpCode ??= attributes.aregcik?.trim() ?? null;
    }
  }

  const handler: Partial<Handler> = {
    onopentag(name, attributes) {
      openElements.push({ attributes, firstTextIndex: texts.length });
      if (name === 'table') openTables.push([]);
      if (name === 'tr') openTables.at(-1)?.push([]);
    },
    ontext(text) {
      texts.push(text.replaceAll(LINE_BREAK_ENTITY, ' ').normalize());
    },
    onclosetag(name) {
      const element = openElements.pop();
      if (element) closeElement(name, element);
    },
  };
  // DART documents contain bare "&" and "<". htmlparser2 keeps both as text when xmlMode is off.
  new Parser(handler, { xmlMode: false, recognizeSelfClosing: true, recognizeCDATA: true }).end(xml);
  return { ...document, compactText: removeWhitespace(texts.join('')) };
}
