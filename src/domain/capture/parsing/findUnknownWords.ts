import { normalizeStockName, removeNameAnnotations } from '../normalizeStockName';
import { toBrokerage } from '../sender';
import { isBoilerplate, splitClauses } from './clauses';
import { findNumbers } from './findNumbers';
import type { ParsedContent, ParsedMessage } from './parsedMessage';
import { isTemplateWord, removeEnding } from './vocabulary';

/** Phrases that are understood as a whole, although their words are not in the vocabulary. */
const KNOWN_PHRASES = [
  /https?:\S+/g,
  /(?<![가-힣])[가-힣*]{2,4}(?:\([\d*-]+\))? ?(?:고객|회원)?(?:님|귀하)[가-힣]*|[가-힣]\*+[가-힣]?(?![가-힣])/g, // A person
  /(?:계좌명?|은행|고객명|성명|예금주|(?:청약|주문)자명?) ?: ?\S+/g,
  /(?<=\d주) ?(?:중|가운데)/g, // 20주 중 3주
  /(?:환불|입금|입고|상장) ?(?:예정|됩니다)[가-힣]*/g,
  /가능 ?(?:수량|금액)|청약 ?한도|후(?= ?잔[고액])|취소 ?수량 ?:? ?0|추가(?=[가-힣 ]{0,8}:? ?\d)/g, // The label of a number
  /(?:추가 ?[가-힣 ]{2,6}|의무보유[가-힣 ]{0,4}|조건 ?): ?(?:없음|해당 ?없음|불필요)/g,
];
/** Greek letters, Chinese characters, question marks and ellipses count, since they can qualify a number. */
const WORD = /[가-힣A-Za-z\d&α-ω一-龥?]+|\.\./g;
const MAX_NAME_WORD_COUNT = 5;

/** The words from index `start` up to, but excluding, `end`. */
type WordRun = { nameKey: string; start: number; end: number };

function splitWords(clause: string): string[] {
  const text = KNOWN_PHRASES.reduce((rest, phrase) => rest.replace(phrase, ' '), clause);
  return removeNameAnnotations(text).match(WORD) ?? [];
}

function isKnownWord(word: string, content: ParsedContent): boolean {
  return isTemplateWord(word, content) || toBrokerage(removeEnding(word)) !== null;
}

/** Returns each run of words that could be a stock name, which never starts with a template word. */
function listWordRuns(words: string[], content: ParsedContent): WordRun[] {
  const wordRuns: WordRun[] = [];
  for (const [start, firstWord] of words.entries()) {
    if (isTemplateWord(firstWord, content)) continue;
    for (let end = start + 1; end <= Math.min(start + MAX_NAME_WORD_COUNT, words.length); end += 1) {
      const name = words.slice(start, end).join(' ');
      for (const spelling of new Set([name, removeEnding(name)])) {
        wordRuns.push({ nameKey: normalizeStockName(spelling), start, end });
      }
    }
  }
  return wordRuns.filter(({ nameKey }) => nameKey !== '');
}

/**
 * Returns the keys of the possible unlabelled names. An adjacent unknown word can be a part of the name,
 * which rules a run out. A sale keeps such a run for review, because without a match it would be ignored.
 */
export function listCandidateNameKeys(content: ParsedContent): string[] {
  const isBoundary = (word?: string): boolean =>
    word === undefined || content.messageType === 'sale' || isKnownWord(word, content);
  return splitClauses(content.statement).flatMap((clause) => {
    const words = splitWords(clause);
    return listWordRuns(words, content)
      .filter(({ start, end }) => isBoundary(words[start - 1]) && isBoundary(words[end]))
      .map(({ nameKey }) => nameKey);
  });
}

/** Returns the words outside boilerplate that are neither in the vocabulary nor in a name with `nameKeys`. */
export function findUnknownWords(message: ParsedMessage, nameKeys: string[]): string[] {
  return splitClauses(message.text).flatMap((clause) => {
    const hasPrice =
      message.unitPrice !== null && findNumbers(clause).some(({ value }) => value === message.unitPrice);
    const isExempt = !hasPrice && isBoilerplate(clause, message.statement);
    const mayHaveUnlabelledName = message.stockName === null && message.statement.includes(clause);
    if (isExempt && !mayHaveUnlabelledName) return [];

    const words = splitWords(clause);
    const names = listWordRuns(words, message).filter(({ nameKey }) => nameKeys.includes(nameKey));
    // The clause of an unlabelled name is checked whatever its topic.
    if (isExempt && names.length === 0) return [];
    const isInName = (index: number): boolean =>
      names.some(({ start, end }) => start <= index && index < end);
    return words.filter((word, index) => !isInName(index) && !isKnownWord(word, message));
  });
}
