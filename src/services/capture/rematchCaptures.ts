import { isUnmatched, type UnmatchedCapture } from '@/domain/capture/capturedMessage';
import { isBrokerageMessage } from '@/domain/capture/classification';
import { classifyNotification } from '@/domain/capture/classifyNotification';
import { fromRawText } from '@/domain/capture/notificationText';
import { applyDecision } from '@/domain/capture/rules/applyDecision';
import { decideCapture, type ClassifiedCapture } from '@/domain/capture/rules/decideCapture';
import type { Decision } from '@/domain/capture/rules/decision';
import type { Offering } from '@/domain/offering';
import type { AppContext } from '../appContext';
import { notifyCapture } from './notifyCapture';

/** Returns null unless the capture had no offering and has exactly one now. */
function reclassifyCapture(capture: UnmatchedCapture, offerings: Offering[]): ClassifiedCapture | null {
  const { id, hash, receivedAt, rawText, offeringId, reason } = capture;
  // rawText does not show that a message came from a group chat, so its sender cannot be checked again.
  if (offeringId !== null || reason === 'unverifiedSender') return null;
  const message = classifyNotification(fromRawText(rawText), offerings, new Date(receivedAt));
  return isBrokerageMessage(message) && message.offeringId !== null
    ? { id, hash, receivedAt, rawText, message }
    : null;
}

/** Matches the inbox with the current catalogue, in at most one write. The caller reconciles the alerts. */
export async function rematchCaptures(context: AppContext): Promise<void> {
  const { catalogueStore, personalStore, cryptoProvider } = context;
  const { offerings } = await catalogueStore.read();
  const decisions: Decision[] = [];

  await personalStore.update((storedData) =>
    storedData.captures.filter(isUnmatched).reduce((data, unmatchedCapture) => {
      const capture = reclassifyCapture(unmatchedCapture, offerings);
      if (!capture) return data;
      const decision = decideCapture(data, capture, offerings);
      decisions.push(decision);
      const recordId = cryptoProvider.generateId();
      return applyDecision(data, decision, { capture, offerings, recordId, now: new Date() });
    }, storedData),
  );

  for (const decision of decisions) {
    // An item that stays in the inbox was announced when it arrived.
    if (decision.action !== 'requestReview') await notifyCapture(context, decision);
  }
}
