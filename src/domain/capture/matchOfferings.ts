import { groupBy, memoizeByReference } from '../collections';
import { countDaysBetween, type KstDate } from '../kst';
import type { Offering } from '../offering';
import { normalizeStockName } from './normalizeStockName';

export const MATCH_WINDOW_DAYS = 14;

type NameIndex = ReadonlyMap<string, { offering: Offering }[]>;

export function listNameKeys({ name, aliases }: Offering): string[] {
  return [name, ...aliases].map(normalizeStockName).filter((nameKey) => nameKey !== '');
}

const getNameIndex = memoizeByReference((offerings: Offering[]): NameIndex => {
  const entries = offerings
    .filter(({ status }) => status === 'active')
    .flatMap((offering) => listNameKeys(offering).map((nameKey) => ({ nameKey, offering })));
  return groupBy(entries, ({ nameKey }) => nameKey);
});

/**
 * Returns the offerings that have one of `nameKeys` and whose subscription ended at most `windowDays`
 * before `date`. A withdrawn offering never matches.
 */
export function matchOfferings(
  nameKeys: string[],
  offerings: Offering[],
  date: KstDate,
  windowDays = Infinity,
): Offering[] {
  const index = getNameIndex(offerings);
  const entries = nameKeys.flatMap((nameKey) => index.get(nameKey) ?? []);
  return [...new Set(entries.map(({ offering }) => offering))].filter(({ subEnd }) => {
    const elapsedDays = countDaysBetween(subEnd, date);
    return elapsedDays >= 0 && elapsedDays <= windowDays;
  });
}
