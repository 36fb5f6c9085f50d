import { isDeepStrictEqual } from 'node:util';
import { collectFilingFacts } from '../filings/attachFilings.ts';
import type { Filing, FilingFacts } from '../filings/filing.ts';
import { formatValue } from '../lib/formatValue.ts';
import type { OfferingValues, OfferingWrite, StoredOffering } from '../repositories/offerings.ts';
import { describeMissingYears, getOpeningTime } from '../source/lateOpeningDays.ts';
import { filingFieldsSchema, type SourceRow } from '../source/sourceRowSchema.ts';

const FILING_FIELDS = filingFieldsSchema.keyof().options;

export interface ImportInput {
  sourceRows: SourceRow[];
  storedOfferings: StoredOffering[];
  filings: Filing[];
  lateOpeningDays: string[];
}

export interface OfferingChange {
  /** Undefined for a new offering. */
  previous: StoredOffering | undefined;
  next: OfferingValues;
}

export interface ImportPlan {
  writes: OfferingWrite[];
  changes: OfferingChange[];
  warnings: string[];
}

function isEmptyValue(value: unknown): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

function fillFromFilings(row: SourceRow, facts: FilingFacts): SourceRow {
  const emptyFields = FILING_FIELDS.filter((field) => isEmptyValue(row[field]));
  return { ...row, ...Object.fromEntries(emptyFields.map((field) => [field, facts[field]])) };
}

function describeDisagreements(row: SourceRow, facts: FilingFacts): string[] {
  return FILING_FIELDS.filter(
    (field) =>
      !isEmptyValue(row[field]) &&
      !isEmptyValue(facts[field]) &&
      !isDeepStrictEqual(row[field], facts[field]),
  ).map(
    (field) =>
      `${row.id} ${row.name}: ${field} is ${formatValue(row[field])} in the source and ` +
      `${formatValue(facts[field])} in the filings; the source's value is used`,
  );
}

function findChangedFields({ previous, next }: OfferingChange): (keyof OfferingValues)[] {
  const fields = Object.keys(next) as (keyof OfferingValues)[];
  return fields.filter((field) =>
    previous ? !isDeepStrictEqual(previous[field], next[field]) : !isEmptyValue(next[field]),
  );
}

export function describeChange({ previous, next }: OfferingChange): string {
  const details = findChangedFields({ previous, next }).map((field) =>
    previous
      ? `${field} ${formatValue(previous[field])} → ${formatValue(next[field])}`
      : `${field} ${formatValue(next[field])}`,
  );
  return `${previous ? 'Update' : 'Add'} ${next.id} ${next.name}: ${details.join(', ')}`;
}

/** Combines the source, the filings and the defaults, and compares the result with the stored offerings. */
export function planImport({
  sourceRows,
  storedOfferings,
  filings,
  lateOpeningDays,
}: ImportInput): ImportPlan {
  const sourceIds = new Set(sourceRows.map((row) => row.id));
  const absentRows = storedOfferings
    .map((offering) => offering.sourceRow)
    .filter((row) => !sourceIds.has(row.id));
  const rows = [...sourceRows, ...absentRows];
  const factsById = collectFilingFacts(rows, filings);
  const storedOfferingsById = new Map(storedOfferings.map((offering) => [offering.id, offering]));
  const plan: ImportPlan = { writes: [], changes: [], warnings: describeMissingYears(rows, lateOpeningDays) };

  for (const row of rows) {
    const facts = factsById.get(row.id);
    if (facts) plan.warnings.push(...describeDisagreements(row, facts));
    const previous = storedOfferingsById.get(row.id);
    const next = {
      ...(facts ? fillFromFilings(row, facts) : row),
      listingTime: row.listingTime ?? getOpeningTime(row.listingDate, lateOpeningDays),
    };
    if (!previous || findChangedFields({ previous, next }).length > 0) {
      plan.changes.push({ previous, next });
      plan.writes.push({ ...next, sourceRow: row, updatedAt: null });
    } else if (!isDeepStrictEqual(previous.sourceRow, row)) {
      // For example, the operator typed the value that a filing already supplied.
      plan.writes.push({ ...previous, sourceRow: row });
    }
  }

  if (absentRows.length > 0) {
    const absentIds = formatValue(absentRows.map((row) => row.id));
    plan.warnings.push(
      `The source lacks ${absentRows.length} stored offering(s), which remain: ${absentIds}`,
    );
  }
  return plan;
}
