import { describe, expect, it } from 'vitest';
import { extractFinalPrice } from '../../src/filings/extractFinalPrice.ts';
import { buildDocument, CONFIRMED_TERMS_TITLE, FINAL_PRICE_PARAGRAPH } from './filingFixtures.ts';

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
