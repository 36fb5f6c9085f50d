import type { Settings } from '@/domain/settings';
import type { AppContext } from './appContext';
import { updatePersonalData } from './updatePersonalData';

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return updatePersonalData(context, (data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}
