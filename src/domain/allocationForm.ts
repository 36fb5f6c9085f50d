import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_QUANTITY } from './allocation';
import { toCanonicalBrokerage } from './brokerages';
import { createIntegerInputSchema } from './numberInput';
import { leadMinutesSchema } from './settings';

const MAX_BROKERAGE_LENGTH = 30;
const MAX_MEMO_LENGTH = 500;

export const quantityInputSchema = createIntegerInputSchema(1, MAX_QUANTITY, 'validation.quantity');

const stockSchema = z
  .object({ offeringId: z.string().nullable(), nameText: z.string().trim() })
  .refine(
    ({ offeringId, nameText }) =>
      offeringId !== null || (nameText !== '' && [...nameText].length <= MAX_NAME_LENGTH),
    'validation.name',
  );

/** The error messages are translation keys. */
export const allocationFormSchema = z
  .object({
    stock: stockSchema,
    brokerage: z
      .string()
      .trim()
      .min(1, 'validation.brokerageRequired')
      .max(MAX_BROKERAGE_LENGTH, 'validation.brokerageLength')
      .transform(toCanonicalBrokerage),
    // Null is the user's own account. Undefined means that the user has yet to choose.
    holderId: z.string().nullish().pipe(z.string('validation.holderRequired').nullable()),
    quantity: quantityInputSchema,
    alertLeadMinutes: leadMinutesSchema,
    memo: z
      .string()
      .trim()
      .max(MAX_MEMO_LENGTH, 'validation.memo')
      .transform((memo) => memo || null),
  })
  .transform(({ stock, ...otherFields }) => ({ ...stock, ...otherFields }));

export type AllocationFormValues = z.input<typeof allocationFormSchema>;
export type AllocationFields = z.output<typeof allocationFormSchema>;
