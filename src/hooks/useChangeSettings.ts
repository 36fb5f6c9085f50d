import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/services/settings';
import { useAppContext } from './useAppContext';
import { useFailureToast } from './useFailureToast';

/** Unlike useAction, queues a change that is made while the previous one is still running. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<void> {
  const context = useAppContext();
  const showFailure = useFailureToast();
  return (changes) => updateSettings(context, changes).catch(showFailure);
}
