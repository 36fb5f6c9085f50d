import { findUnmatchedCapture, resolveCapture } from '@/domain/capture/capturedMessage';
import { applyNoticeDismissal } from '@/domain/capture/notice';
import type { AppContext } from '../appContext';

/** Erases the text of an inbox item. Its hash is retained, so a redelivery does not restore it. */
export function dismissCapture({ personalStore }: AppContext, captureId: string): Promise<void> {
  return personalStore.update((data) =>
    findUnmatchedCapture(data.captures, captureId)
      ? { ...data, captures: resolveCapture(data.captures, captureId, 'dismissed') }
      : data,
  );
}

export function dismissNotice({ personalStore }: AppContext, noticeId: string): Promise<void> {
  return personalStore.update((data) => ({
    ...data,
    notices: applyNoticeDismissal(data.notices, noticeId, new Date()),
  }));
}
