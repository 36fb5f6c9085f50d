import { disassemble, getChoseong } from 'es-hangul';
import { toCanonicalBrokerage } from './brokerages';
import { memoizeByReference } from './collections';
import { isSpac, type Offering } from './offering';

const CONSONANT_PATTERN = /[ㄱ-ㅎ]/;
const SYLLABLE_PATTERN = /[가-힣]/;

function normalizeSearchText(text: string): string {
  return text.normalize('NFC').replace(/\s/g, '').toLowerCase();
}

const getSearchText = memoizeByReference((offering: Offering) => ({
  // A SPAC's legal name says 기업인수목적 where investors say 스팩.
  names: [
    offering.name,
    ...offering.aliases,
    isSpac(offering) ? offering.name.replace('기업인수목적', '스팩') : '',
  ]
    .map(normalizeSearchText)
    .join('\n'),
  brokerages: offering.brokerages.join('\n').toLowerCase(),
}));

type CharacterMatcher = (character: string) => boolean;

function createCharacterMatcher(queryCharacter: string, isLast: boolean): CharacterMatcher {
  function isMatch(character: string): boolean {
    if (character === queryCharacter) return true;
    if (!SYLLABLE_PATTERN.test(character)) return false;
    if (CONSONANT_PATTERN.test(queryCharacter)) return getChoseong(character) === queryCharacter;
    // The keyboard may still be composing the last syllable: 바르 is on the way to 바른.
    return isLast && disassemble(character).startsWith(disassemble(queryCharacter));
  }

  // A catalogue repeats a few hundred distinct syllables thousands of times.
  const results = new Map<string, boolean>();
  return (character) => {
    const result = results.get(character) ?? isMatch(character);
    results.set(character, result);
    return result;
  };
}

function containsMatch(text: string, matchers: CharacterMatcher[]): boolean {
  for (let startIndex = 0; startIndex + matchers.length <= text.length; startIndex += 1) {
    if (matchers.every((isMatch, offset) => isMatch(text.charAt(startIndex + offset)))) return true;
  }
  return false;
}

/** Filters by name, alias, initial consonants (ㄱㄴㅂ, also mixed with syllables) or brokerage. */
export function searchOfferings(offerings: Offering[], queryText: string): Offering[] {
  const query = normalizeSearchText(queryText);
  if (query === '') return offerings;
  const matchers = query
    .split('')
    .map((character, index) => createCharacterMatcher(character, index === query.length - 1));
  const brokerageQuery = normalizeSearchText(toCanonicalBrokerage(queryText));
  return offerings.filter((offering) => {
    const { names, brokerages } = getSearchText(offering);
    return brokerages.includes(brokerageQuery) || containsMatch(names, matchers);
  });
}
