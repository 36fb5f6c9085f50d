import type { PersonalData } from '@/domain/personalData';
import type { AppContext } from './appContext';
import { reconcileAlerts } from './reconcileAlerts';

/** Saves a change in one write, then brings the alerts, which are derived from the data, up to date. */
export async function updatePersonalData(
  context: AppContext,
  getNextData: (data: PersonalData) => PersonalData,
): Promise<void> {
  await context.personalStore.update(getNextData);
  await reconcileAlerts(context);
}
