import { MAX_NAME_LENGTH } from '../../allocation';
import { normalizeStockName, removeNameAnnotations } from '../normalizeStockName';

/** `종목명:`, `[청약종목]` or `회사명(코드) -`, but not the label of a promoted stock (`다음 청약 종목:`). */
const NAME_LABEL =
  /(?<![가-힣]|(?:다음|추천|관심|예정) (?:청약 |공모 )?)(?:(?:청약|공모주?|배정|매도|체결|주문|대상)?종목(?:명|이름)?|(?:공모주|회사|기업|상품|주식)명|발행(?:회사|사))(?:\([가-힣]{2,4}\))?(?:\]? ?[:=]|\]| -|(?<=명)\s)\s?/g;
/** A separator, the next field's label, or a quantity. */
const NAME_END =
  /[\n/|;■▶●○•*※]|, | [·-] |[ (,[](?:총 ?|최종 ?)?(?:공모|청약|배정|균등|비례|환불|매도|매매|체결|주문|수량|계좌|종목코드)|[ (]\d[\d,]{0,12}주| [가-힣]{2,8} ?:/;

export interface LabelledName {
  name: string;
  isCutOff: boolean;
}

/** Returns the value of each stock name field, in order. */
export function readLabelledNames(text: string): LabelledName[] {
  return Array.from(text.matchAll(NAME_LABEL)).flatMap(({ 0: label, index }) => {
    const start = index + label.length;
    const [value = ''] = removeNameAnnotations(text.slice(start, start + MAX_NAME_LENGTH)).split(NAME_END, 1);
    const [name = ''] = value.split('..', 1);
    return normalizeStockName(name) === '' ? [] : [{ name: name.trim(), isCutOff: name !== value }];
  });
}
