import type { AppContext } from './appContext';
import { getTranslator } from './getTranslator';

export function sendTestAlert(context: AppContext): Promise<void> {
  const t = getTranslator(context);
  const content = {
    title: t('notifications.testTitle'),
    body: t('notifications.testBody'),
    route: '/diagnostics',
  };
  return context.alertScheduler.presentNotification(content, 'alert');
}
