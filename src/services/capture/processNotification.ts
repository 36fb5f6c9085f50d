import { isBrokerageMessage, type BrokerageMessage } from '@/domain/capture/classification';
import { classifyNotification } from '@/domain/capture/classifyNotification';
import { addHiddenContentNotice } from '@/domain/capture/notice';
import { KAKAOTALK_PACKAGE, toRawText } from '@/domain/capture/notificationText';
import { applyDecision } from '@/domain/capture/rules/applyDecision';
import { decideCapture } from '@/domain/capture/rules/decideCapture';
import type { Decision } from '@/domain/capture/rules/decision';
import type { PersonalData } from '@/domain/personalData';
import type { AppContext } from '../appContext';
import type { IncomingNotification } from '../interfaces/CaptureSource';
import { reconcileAlerts } from '../reconcileAlerts';
import { syncCatalogue } from '../syncCatalogue';
import { notifyCapture, type CaptureOutcome } from './notifyCapture';

// 96 bits of the digest. Every hash is retained, and all personal data must fit in one 2 MB value.
const HASH_LENGTH = 24;

function isCaptureEnabled({ settings }: PersonalData): boolean {
  return settings.autoCapture && settings.disclaimerAcceptedAt !== null;
}

function storeHiddenContentNotice(
  { personalStore, cryptoProvider }: AppContext,
  postedAt: Date,
): Promise<void> {
  return personalStore.update((data) => {
    const notices = addHiddenContentNotice(data.notices, cryptoProvider.generateId(), postedAt);
    return isCaptureEnabled(data) && notices !== data.notices ? { ...data, notices } : data;
  });
}

async function storeMessage(
  { personalStore, catalogueStore, cryptoProvider }: AppContext,
  notification: IncomingNotification,
  message: BrokerageMessage,
): Promise<Decision> {
  const { packageName, title, body, postedAt } = notification;
  const digest = await cryptoProvider.hashText(JSON.stringify([packageName, title, body]));
  const { offerings } = await catalogueStore.read();
  const capture = {
    id: cryptoProvider.generateId(),
    hash: digest.slice(0, HASH_LENGTH),
    receivedAt: postedAt.toISOString(),
    rawText: toRawText(notification),
    message,
  };
  return personalStore.runTransaction<Decision>(async (data, write) => {
    // "Delete all my data" can have run since the first check.
    if (!isCaptureEnabled(data)) return { action: 'ignore' };
    const decision = decideCapture(data, capture, offerings);
    const recordId = cryptoProvider.generateId();
    const nextData = applyDecision(data, decision, { capture, offerings, recordId, now: new Date() });
    if (nextData !== data) await write(nextData);
    return decision;
  });
}

/** Handles one notification from the listener. An ignored one causes no write and no request. */
export async function processNotification(
  context: AppContext,
  notification: IncomingNotification,
): Promise<void> {
  if (notification.packageName !== KAKAOTALK_PACKAGE) return;
  await context.personalStore.hydrate();
  const { status, data } = context.personalStore.state.getState();
  // With an unreadable store the settings are unknown, and a brokerage's message is reported as not saved.
  if (status === 'ready' && !isCaptureEnabled(data)) return;

  const { offerings } = await context.catalogueStore.read();
  const classification = classifyNotification(notification, offerings, notification.postedAt);
  if (!isBrokerageMessage(classification)) {
    if (classification.reason !== 'hiddenContent') return;
    // Most hidden messages are chat, so a failure is not reported. The next one retries the write.
    return storeHiddenContentNotice(context, notification.postedAt).catch(() => undefined);
  }

  const outcome = await storeMessage(context, notification, classification).catch((): CaptureOutcome => ({
    action: 'reportFailure',
  }));
  if (outcome.action === 'ignore') return;
  if (outcome.action === 'reportFailure') return notifyCapture(context, outcome);

  await reconcileAlerts(context);
  await notifyCapture(context, outcome);
  // Last, because Android ends the headless task after 15 s. The next launch or background task syncs again.
  await syncCatalogue(context).catch(() => undefined);
}
