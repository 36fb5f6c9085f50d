import { parseUnsignedNumber } from '../lib/numberText.ts';
import { removeWhitespace, type FilingDocument } from './filingDocument.ts';

// The lookahead excludes a price band and an assumed price ("13,800원으로 가정").
const FINAL_PRICE = /확정공모가액을([\d,]{1,11})원(?![~∼]|(?:으로|이라고?)?(?:가정|예상))/g;

export function extractFinalPrice({ blocks, compactText }: FilingDocument): number | null {
  const confirmsTerms = blocks.some(
    (block) => block.kind === 'title' && removeWhitespace(block.text).includes('발행조건확정'),
  );
  if (!confirmsTerms) return null;
  // An amendment prints the old price before the new one.
  const price = parseUnsignedNumber([...compactText.matchAll(FINAL_PRICE)].at(-1)?.[1]);
  return price === 0 ? null : price;
}
