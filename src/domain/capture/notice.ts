import * as z from 'zod';

const noticeIdentityShape = { id: z.string(), receivedAt: z.iso.datetime() };

/** A dismissible banner about a message that produced no record. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({ ...noticeIdentityShape, kind: z.literal('hiddenContent') }),
  z.object({
    ...noticeIdentityShape,
    kind: z.literal('zeroAllocation'),
    stockName: z.string(),
    brokerage: z.string(),
  }),
]);

export type Notice = z.infer<typeof noticeSchema>;
