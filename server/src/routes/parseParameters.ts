import type { z } from 'zod';
import { getErrorMessage } from '../lib/errors.ts';
import { HttpError } from '../middleware/errorHandler.ts';

export function parseParameters<T>(schema: z.ZodType<T>, parameters: unknown): T {
  const result = schema.safeParse(parameters);
  if (result.success) return result.data;
  throw new HttpError('INVALID_PARAMETER', getErrorMessage(result.error));
}
