import type { TFunction } from 'i18next';
import type { Decision } from '@/domain/capture/rules/decision';
import type { AppContext } from '../appContext';
import { getTranslator } from '../getTranslator';
import type { AlertContent } from '../interfaces/AlertScheduler';

export type CaptureOutcome = Decision | { action: 'reportFailure' };

// The text has no quantity or amount, because it can appear on the lock screen.
function toAlertContent(outcome: CaptureOutcome, t: TFunction): AlertContent | null {
  switch (outcome.action) {
    case 'addAllocation':
      return {
        title: t('notifications.allocationRegisteredTitle', { name: outcome.message.stockName }),
        body: t('notifications.capturedBody', { brokerage: outcome.message.brokerage }),
        route: '/my-ipos',
      };
    case 'addSale':
      return {
        title: t('notifications.saleRecordedTitle', { name: outcome.message.stockName }),
        body: t('notifications.capturedBody', { brokerage: outcome.message.brokerage }),
        route: '/returns',
      };
    case 'requestReview':
      return {
        title: t('notifications.needsReviewTitle'),
        body: t('notifications.needsReviewBody'),
        route: '/inbox',
      };
    case 'reportFailure':
      return {
        title: t('notifications.captureFailedTitle'),
        body: t('notifications.captureFailedBody'),
        route: '/my-ipos',
      };
    default:
      return null;
  }
}

/** Posts the local notification for `outcome`, if it has one. It never rejects: the outcome is already final. */
export async function notifyCapture(context: AppContext, outcome: CaptureOutcome): Promise<void> {
  const content = toAlertContent(outcome, getTranslator(context));
  if (content) await context.alertScheduler.presentNotification(content, 'activity').catch(() => undefined);
}
