import * as z from 'zod';

const reviewReasonSchema = z.enum([
  // Found in the message itself.
  'truncated',
  'provisional',
  'ambiguous',
  'missingField',
  'noMatch',
  'multipleMatches',
  'unverifiedSender',
  'implausiblePrice',
  // Found by comparison with the user's records.
  'quantityMismatch',
  'unknownHolder',
  'repeatsManualSale',
  'repeatedText',
  'exceedsHolding',
]);

export type ReviewReason = z.infer<typeof reviewReasonSchema>;

const captureIdentityShape = { id: z.string(), hash: z.string(), receivedAt: z.iso.datetime() };

const unmatchedCaptureSchema = z.object({
  ...captureIdentityShape,
  status: z.literal('unmatched'),
  messageType: z.enum(['allocation', 'sale']),
  reason: reviewReasonSchema,
  rawText: z.string(),
  offeringId: z.string().nullable(),
  parsedName: z.string().nullable(),
  parsedBrokerage: z.string().nullable(),
  parsedQuantity: z.int().nullable(),
  parsedUnitPrice: z.int().nullable(),
  maskedAccount: z.string().nullable(),
  orderNumber: z.string().nullable(),
});

/** Retains only what duplicate detection needs: the text and the parsed fields are erased. */
const resolvedCaptureSchema = z.object({ ...captureIdentityShape, status: z.enum(['matched', 'dismissed']) });

export const capturedMessageSchema = z.discriminatedUnion('status', [
  unmatchedCaptureSchema,
  resolvedCaptureSchema,
]);

export type CapturedMessage = z.infer<typeof capturedMessageSchema>;
export type UnmatchedCapture = z.infer<typeof unmatchedCaptureSchema>;

export function isUnmatched(capture: CapturedMessage): capture is UnmatchedCapture {
  return capture.status === 'unmatched';
}

export function findUnmatchedCapture(
  captures: CapturedMessage[],
  captureId: string | undefined,
): UnmatchedCapture | undefined {
  return captures.filter(isUnmatched).find(({ id }) => id === captureId);
}

export function resolveCapture(
  captures: CapturedMessage[],
  captureId: string,
  status: 'matched' | 'dismissed',
): CapturedMessage[] {
  return captures.map((capture) =>
    capture.id === captureId
      ? { id: capture.id, hash: capture.hash, receivedAt: capture.receivedAt, status }
      : capture,
  );
}
