import { MAX_NAME_LENGTH } from '../../allocation';
import { normalizeStockName, removeNameAnnotations } from '../normalizeStockName';

const NAME_LABEL =
  /(?<![가-힣]|(?:다음|추천|관심|예정) (?:청약 |공모 )?)(?:(?:청약|공모주?|배정|매도|체결|주문|대상)?종목(?:명|이름)?|(?:공모주|회사|기업|상품|주식)명|발행(?:회사|사))(?:\([가-힣]{2,4}\))?(?:\]? ?[:=]|\]| -|(?<=명)\s)\s?/g;
/** A separator, the next field's label, or a quantity. */
const NAME_END =
  /[\n/|;■▶●○•*※]|, | [·-] |[ (,[](?:총 ?|최종 ?)?(?:공모|청약|배정|균등|비례|환불|매도|매매|체결|주문|수량|계좌|종목코드)|[ (]\d[\d,]{0,12}주| [가-힣]{2,8} ?:/;

const MAX_NAME_WORD_COUNT = 4;
const PHRASE_SEPARATOR = /[^가-힣A-Za-z\d&(). -]|\((?![가-힣\d]?우)|\)|\.(?![A-Za-z.])| - /;
const PERSON_OR_BANK_FIELD = /(?:계좌명?|은행|고객명|성명|예금주|청약자) ?:[^\n/|,]{0,30}/g;
/** Template words that can stand directly before and after a name. Any other word could be a part of it. */
const WORD_BEFORE_NAME =
  /(?:님[의이은께]?|께서|귀하[의가]|하신|하셨던|[약청여문도]한|했던|받은|받으신|된|에서|공모주?|청약|배정|결과|안내|알림|통보|종목|주식|체결|매도|완료|오늘|금일|이번|니다|[어해려세]요|지만|게도|IPO|\d[일주원]?|^-)$/;
const WORD_AFTER_NAME =
  /^(?:일반|공모|청약|배정|미배정|균등|비례|추첨|주식|종목|총|최종|신규|상장|입고|환불|현금|매도|판매|체결|주문|전량|일부|IPO|-$|\d(?!\d*호))/;
const FINAL_PARTICLE = /(?:공모주)?(?:[이가은는을를의에]|공모주)$/;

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

function listDelimitedWordRuns(phrase: string): string[] {
  const words = phrase.split(' ').filter((word) => word !== '');
  const wordRuns: string[] = [];
  for (let start = 0; start < words.length; start += 1) {
    const previousWord = words[start - 1];
    if (previousWord !== undefined && !WORD_BEFORE_NAME.test(previousWord)) continue;
    for (let end = start + 1; end <= Math.min(start + MAX_NAME_WORD_COUNT, words.length); end += 1) {
      const wordRun = words.slice(start, end).join(' ');
      const nextWord = words[end];
      if (nextWord === undefined || WORD_AFTER_NAME.test(nextWord)) wordRuns.push(wordRun);
      if (FINAL_PARTICLE.test(wordRun)) wordRuns.push(wordRun.replace(FINAL_PARTICLE, ''));
    }
  }
  return wordRuns;
}

/** Returns the name key of each run of words in `statement` that could be a whole stock name. */
export function listCandidateNameKeys(statement: string): string[] {
  const phrases = removeNameAnnotations(statement.replace(PERSON_OR_BANK_FIELD, '')).split(PHRASE_SEPARATOR);
  const wordRuns = phrases.flatMap(listDelimitedWordRuns).filter((wordRun) => !wordRun.endsWith('.'));
  return [...new Set(wordRuns.map(normalizeStockName))];
}
