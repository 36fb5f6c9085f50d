import { EMPTY_PERSONAL_DATA } from '@/domain/personalData';
import type { AppContext } from './appContext';
import { clearOfferingDetails } from './offeringDetails';
import { reconcileAlerts } from './reconcileAlerts';

/** Keeps only the public catalogue. */
export async function deleteAllData(context: AppContext): Promise<void> {
  // The derived copies go first, so that an interruption cannot leave them behind after the records are gone.
  await clearOfferingDetails(context);
  await context.fileGateway.deleteCachedFiles();
  await context.alertScheduler.dismissPresentedNotifications();
  await context.personalStore.overwrite(EMPTY_PERSONAL_DATA);
  await reconcileAlerts(context);
}
