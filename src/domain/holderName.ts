import * as z from 'zod';

const MAX_HOLDER_NAME_LENGTH = 20;

/** The error messages are translation keys. */
export function createHolderNameSchema(reservedNames: string[]): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'validation.holderNameLength')
    .max(MAX_HOLDER_NAME_LENGTH, 'validation.holderNameLength')
    .refine((name) => !reservedNames.includes(name), 'validation.holderNameInUse');
}
