import * as z from 'zod';
import { getOfferPrice, type Allocation } from './allocation';
import { quantityInputSchema } from './allocationForm';
import { createIntegerInputSchema, toIntegerInput } from './numberInput';
import type { OfferingIndex } from './offering';

// With the maximum quantity, this keeps every intermediate amount a safe integer.
const MAX_AMOUNT = 100_000_000;

const priceInputSchema = createIntegerInputSchema(1, MAX_AMOUNT, 'validation.price');
const chargeInputSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(createIntegerInputSchema(0, MAX_AMOUNT, 'validation.charge'));

/** The error messages are translation keys. */
export const saleFormSchema = z.object({
  allocationId: z.string().min(1),
  date: z.iso.date(),
  quantity: quantityInputSchema,
  unitPrice: priceInputSchema,
  offerPrice: priceInputSchema,
  commission: chargeInputSchema,
  /** Empty text becomes null, which selects the default for the date and market. */
  tax: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(chargeInputSchema.nullable()),
  subscriptionFee: chargeInputSchema,
});

export type SaleFormValues = z.input<typeof saleFormSchema>;
export type SaleFields = z.output<typeof saleFormSchema>;

/** Returns the form values that belong to the allocation. An unknown offer price is left for the user. */
export function getAllocationValues(
  allocation: Allocation | undefined,
  offeringIndex: OfferingIndex,
): Pick<SaleFormValues, 'allocationId' | 'offerPrice' | 'subscriptionFee'> {
  if (!allocation) return { allocationId: '', offerPrice: '', subscriptionFee: '' };
  return {
    allocationId: allocation.id,
    offerPrice: toIntegerInput(getOfferPrice(allocation, offeringIndex)),
    subscriptionFee: toIntegerInput(allocation.subscriptionFee),
  };
}
