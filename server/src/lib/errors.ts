export function getErrorMessage(error: unknown): string {
  // A connection that fails on both IPv4 and IPv6 is an AggregateError with an empty message.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
