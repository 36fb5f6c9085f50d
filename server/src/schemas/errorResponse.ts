import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    error: z.enum(['INVALID_PARAMETER', 'NOT_FOUND', 'TOO_MANY_REQUESTS', 'INTERNAL_ERROR']),
    message: z.string(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
