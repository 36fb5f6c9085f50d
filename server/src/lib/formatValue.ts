const MAX_LENGTH = 80;

/** Formats a value for a one-line report entry. */
export function formatValue(value: unknown): string {
  const json = JSON.stringify(value ?? null);
  return json.length > MAX_LENGTH ? `${json.slice(0, MAX_LENGTH)}…` : json;
}
