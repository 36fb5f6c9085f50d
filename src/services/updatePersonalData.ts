import type { PersonalData } from '@/domain/personalData';
import type { AppContext } from './appContext';
import { runReconciledTransaction } from './reconcileAlerts';

/** Saves a change in one write, then brings the alerts, which are derived from the data, up to date. */
export function updatePersonalData(
  context: AppContext,
  getNextData: (data: PersonalData) => PersonalData,
): Promise<void> {
  return runReconciledTransaction(context, (data, write) => write(getNextData(data)));
}
