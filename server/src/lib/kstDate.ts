const KST_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Returns the calendar date in KST as YYYY-MM-DD. */
export function getKstDate(instant: Date): string {
  return new Date(instant.getTime() + KST_OFFSET_MS).toISOString().slice(0, 10);
}
