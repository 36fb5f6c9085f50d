import type { AppContext } from './appContext';
import { processNotification } from './capture/processNotification';
import { reconcileAlerts } from './reconcileAlerts';
import { syncCatalogue } from './syncCatalogue';

/** Registers the work that the operating system starts with no screen mounted. */
export function registerHeadlessTasks(context: AppContext): void {
  context.captureSource?.registerHandler((notification) => processNotification(context, notification));
  context.backgroundScheduler.registerTask(async () => {
    // Alerts that have fired make room for later ones, also when the sync is throttled or fails.
    await reconcileAlerts(context);
    await syncCatalogue(context);
  });
}
