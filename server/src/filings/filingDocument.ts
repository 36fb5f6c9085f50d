import type { Table } from './table.ts';

export type Block = { kind: 'title' | 'paragraph'; text: string } | { kind: 'table'; table: Table };

export interface FilingDocument {
  documentName: string;
  corpCode: string | null;
  /** In document order. */
  blocks: Block[];
  /** The whole text without whitespace, because filers space the same phrase differently. */
  compactText: string;
}

const CORRECTED_TEXT_MARKER = /^(\(주\d+\))?[[(<]?정정후[\])>]?$/;

export function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

export function getTables(document: FilingDocument): Table[] {
  return document.blocks.flatMap((block) => (block.kind === 'table' ? [block.table] : []));
}

/**
 * Returns the blocks under a title. An amendment prints the old text before the new one, so this takes the
 * last such section, from its last "정정 후" marker if it has one.
 */
export function getSectionBlocks({ blocks }: FilingDocument, title: RegExp): Block[] {
  const titleIndex = blocks.findLastIndex(
    (block) => block.kind === 'title' && title.test(removeWhitespace(block.text)),
  );
  if (titleIndex === -1) return [];
  const nextTitleIndex = blocks.findIndex((block, index) => index > titleIndex && block.kind === 'title');
  const section = blocks.slice(titleIndex + 1, nextTitleIndex === -1 ? undefined : nextTitleIndex);
  const markerIndex = section.findLastIndex(
    (block) => block.kind === 'paragraph' && CORRECTED_TEXT_MARKER.test(removeWhitespace(block.text)),
  );
  return section.slice(markerIndex + 1);
}
