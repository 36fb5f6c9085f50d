// A comma must separate thousands: "812,4" is not 8124.
export const UNSIGNED_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

/** The end of a competition rate, as in "812.4:1" and "812.4 대 1". */
export const RATIO_SUFFIX_PATTERN = /[:대]\s*1$/;

export function parseUnsignedNumber(text = ''): number | null {
  return UNSIGNED_NUMBER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : null;
}
