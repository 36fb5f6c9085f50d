import { z } from 'zod';

const amountSchema = z.int().nullable().meta({ description: 'KRW; negative for a loss.' });

export const financialPeriodSchema = z
  .object({
    fiscalYear: z.int(),
    monthCount: z.int().min(1).max(12).meta({ description: 'Below 12 for an interim period.' }),
    revenue: amountSchema,
    operatingIncome: amountSchema,
    netIncome: amountSchema,
  })
  .meta({ id: 'FinancialPeriod' });

export type FinancialPeriod = z.infer<typeof financialPeriodSchema>;
