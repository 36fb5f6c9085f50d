import { z } from 'zod';
import { RATIO_SUFFIX_PATTERN } from '../lib/numberText.ts';
import { financialPeriodSchema } from '../schemas/financialPeriod.ts';
import { offeringSchema } from '../schemas/offering.ts';
import {
  normalizeToken,
  parseCode,
  parseDate,
  parseDecimal,
  parseInteger,
  parseList,
  parseTime,
} from './parseCellText.ts';

const MARKET_NAMES = new Map([
  ['코스피', 'KOSPI'],
  ['유가', 'KOSPI'],
  ['유가증권', 'KOSPI'],
  ['코스닥', 'KOSDAQ'],
  ['코넥스', 'KONEX'],
]);

const STATUS_NAMES = new Map([
  ['진행', 'active'],
  ['진행중', 'active'],
  ['정상', 'active'],
  ['철회', 'withdrawn'],
  ['공모철회', 'withdrawn'],
  ['상장철회', 'withdrawn'],
]);

const NON_TEXT_PATTERN = /(?!\s)[\p{Control}\p{Surrogate}\uFFFD]/u;

function parseMarket(text: string): string {
  const token = normalizeToken(text).replace(/시장$/, '');
  return MARKET_NAMES.get(token) ?? token;
}

function parseStatus(text: string): string {
  const token = normalizeToken(text);
  return STATUS_NAMES.get(token) ?? token.toLowerCase();
}

/** Converts a text cell with `parseText` before `schema` validates it. Other JSON values pass directly. */
function createCellSchema<T>(parseText: (text: string) => unknown, schema: z.ZodType<T>): z.ZodType<T> {
  return z.preprocess((value) => (typeof value === 'string' ? parseText(value) : value), schema);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string({ error: `expected text of 1 to ${maxLength} characters` })
    .trim()
    .normalize('NFC')
    .min(1)
    .max(maxLength)
    .refine((text) => !NON_TEXT_PATTERN.test(text), 'contains a control character or undecodable bytes');
}

function createCodeSchema(length: number, pattern: RegExp): z.ZodType<string | null> {
  const error = `expected a code of ${length} characters; format the column as text and enter it again`;
  return createCellSchema((text) => parseCode(text, length), z.string({ error }).regex(pattern))
    .nullable()
    .default(null);
}

const nameSchema = createTextSchema(60).overwrite((name) => name.replace(/\s+/g, ' '));

const dateSchema = createCellSchema(
  parseDate,
  z.iso
    .date({ error: 'expected a calendar date with the 4-digit year first, such as 2026-09-04', abort: true })
    .regex(/^(19|20)/, { error: 'expected a year from 1900 to 2099', abort: true }),
);

// CP949 stores the won sign as a backslash.
const priceSchema = createCellSchema(
  (text) => parseInteger(text, /^(₩|\\|KRW)|(원|KRW)$/gi),
  z.int({ error: 'expected a positive whole number of won, such as 12,000' }).positive(),
);

const financialPeriodsSchema = z
  .array(financialPeriodSchema, { error: 'expected an array, which only a JSON source can hold' })
  .refine(
    (periods) =>
      new Set(periods.map((period) => `${period.fiscalYear}/${period.monthCount}`)).size === periods.length,
    'two periods have the same fiscalYear and monthCount',
  )
  .transform((periods) =>
    periods.toSorted((a, b) => a.fiscalYear - b.fiscalYear || a.monthCount - b.monthCount),
  );

/** The fields that a filing supplies where the source leaves them empty. */
export const filingFieldsSchema = z.object({
  finalPrice: priceSchema.nullable().default(null),
  competitionRate: createCellSchema(
    (text) => parseDecimal(text, RATIO_SUFFIX_PATTERN),
    z.number({ error: 'expected a rate such as 812.4 or 812.4:1' }).nonnegative(),
  )
    .nullable()
    .default(null),
  lockupRate: createCellSchema(
    (text) => parseDecimal(text, /%$/),
    z.number({ error: 'expected a percentage from 0 to 100, such as 8.98' }).min(0).max(100),
  )
    .nullable()
    .default(null),
  businessSummary: createTextSchema(4000).nullable().default(null),
  financialPeriods: financialPeriodsSchema.default([]),
});

const ORDERED_FIELD_PAIRS = [
  ['priceBandLow', 'priceBandHigh', 'below'],
  ['subStart', 'subEnd', 'before'],
  ['subEnd', 'refundDate', 'before'],
  ['subEnd', 'listingDate', 'before'],
] as const;

/** One offering of a CSV or JSON source. An empty cell is `undefined`. */
export const sourceRowSchema = z
  .object({
    id: z.string({ error: 'expected 1 to 64 Latin letters, digits, "_" or "-"' }).regex(/^[\w-]{1,64}$/),
    name: nameSchema,
    aliases: createCellSchema((text) => parseList(text, /[|,;\n]/), z.array(nameSchema)).default([]),
    status: createCellSchema(parseStatus, offeringSchema.shape.status).default('active'),
    market: createCellSchema(parseMarket, offeringSchema.shape.market),
    brokerages: createCellSchema((text) => parseList(text, /[|,;\n/·ㆍ]/), z.array(nameSchema)).default([]),
    priceBandLow: priceSchema.nullable().default(null),
    priceBandHigh: priceSchema.nullable().default(null),
    subStart: dateSchema,
    subEnd: dateSchema,
    refundDate: dateSchema.nullable().default(null),
    listingDate: dateSchema.nullable().default(null),
    listingTime: createCellSchema(
      parseTime,
      z.iso.time({ precision: -1, error: 'expected a time such as 09:00' }),
    )
      .nullable()
      .default(null),
    offeredShareCount: createCellSchema(
      (text) => parseInteger(text, /주$/),
      z.int({ error: 'expected a positive whole number of shares, such as 1,500,000' }).positive(),
    )
      .nullable()
      .default(null),
    industry: createTextSchema(200).nullable().default(null),
    stockCode: createCodeSchema(6, /^[0-9A-Z]{6}$/),
    corpCode: createCodeSchema(8, /^\d{8}$/),
    filingReceiptNumber: createCodeSchema(14, /^(19|20)\d{12}$/),
    ...filingFieldsSchema.shape,
  })
  .superRefine((row, context) => {
    for (const [firstField, secondField, relation] of ORDERED_FIELD_PAIRS) {
      const [first, second] = [row[firstField], row[secondField]];
      if (first !== null && second !== null && second < first) {
        context.addIssue(`${secondField} (${second}) is ${relation} ${firstField} (${first})`);
      }
    }
  });

export type SourceRow = z.infer<typeof sourceRowSchema>;
