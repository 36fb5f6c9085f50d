import { millisecondsInWeek } from 'date-fns/constants';
import * as z from 'zod';

const noticeIdentityShape = { id: z.string(), receivedAt: z.iso.datetime() };

/** A dismissible banner about a message that produced no record. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    ...noticeIdentityShape,
    kind: z.literal('hiddenContent'),
    /** A dismissed notice is retained, so that the next hidden chat message does not restore the banner. */
    dismissedAt: z.iso.datetime().optional(),
  }),
  z.object({
    ...noticeIdentityShape,
    kind: z.literal('zeroAllocation'),
    stockName: z.string(),
    brokerage: z.string(),
  }),
]);

export type Notice = z.infer<typeof noticeSchema>;

const HIDDEN_CONTENT_SUPPRESSION_MS = millisecondsInWeek;

export function getVisibleNotices(notices: Notice[]): Notice[] {
  return notices.filter((notice) => notice.kind !== 'hiddenContent' || notice.dismissedAt === undefined);
}

/** Returns `notices` itself while a hidden-content notice is visible or was dismissed within a week. */
export function addHiddenContentNotice(notices: Notice[], id: string, receivedAt: Date): Notice[] {
  const previousNotice = notices.find((notice) => notice.kind === 'hiddenContent');
  if (previousNotice) {
    const { dismissedAt } = previousNotice;
    if (dismissedAt === undefined) return notices;
    if (receivedAt.getTime() - Date.parse(dismissedAt) < HIDDEN_CONTENT_SUPPRESSION_MS) return notices;
  }
  return [
    ...notices.filter((notice) => notice !== previousNotice),
    { id, kind: 'hiddenContent', receivedAt: receivedAt.toISOString() },
  ];
}

export function applyNoticeDismissal(notices: Notice[], noticeId: string, now: Date): Notice[] {
  return notices.flatMap((notice) => {
    if (notice.id !== noticeId) return [notice];
    return notice.kind === 'hiddenContent' ? [{ ...notice, dismissedAt: now.toISOString() }] : [];
  });
}
