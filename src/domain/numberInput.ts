import * as z from 'zod';

// Separators must group by thousands: 1,5 is a typing error, not 15.
const NUMBER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d*)?$/;

/** Reads a non-negative number with optional separators, full-width digits and surrounding spaces. */
export function parseNumberInput(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  return NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText.replaceAll(',', '')) : null;
}

/** Rejects any decimal point, because 1.000 could mean either one or a thousand. */
export function parseIntegerInput(text: string): number | null {
  return text.normalize('NFKC').includes('.') ? null : parseNumberInput(text);
}

/** `errorKey` is the translation key of the message. */
export function createIntegerInputSchema(
  min: number,
  max: number,
  errorKey: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseIntegerInput)
    .pipe(z.number(errorKey).min(min, errorKey).max(max, errorKey));
}

/** Returns the text with which an integer field starts. */
export function toIntegerInput(value: number | null | undefined): string {
  return value?.toLocaleString('en-US') ?? '';
}
