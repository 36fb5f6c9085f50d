import type { z } from 'zod';
import { HttpError } from '../middleware/errorHandler.ts';

export function parseParameters<T>(schema: z.ZodType<T>, parameters: unknown): T {
  const result = schema.safeParse(parameters);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new HttpError('INVALID_PARAMETER', problems.join('; '));
}
