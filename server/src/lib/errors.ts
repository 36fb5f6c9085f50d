import { z } from 'zod';

function formatIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof z.ZodError) return error.issues.map(formatIssue).join('; ');
  // A connection that fails on both IPv4 and IPv6 is an AggregateError with an empty message.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
