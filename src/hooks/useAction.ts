import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/services/appContext';
import { StorageLimitError, StorageWriteError } from '@/store/createPersistedStore';
import { useAppContext } from './useAppContext';
import { useToast } from './useToast';

function getErrorKey(error: unknown): 'storageLimit' | 'saveFailed' | 'actionFailed' {
  if (error instanceof StorageLimitError) return 'storageLimit';
  return error instanceof StorageWriteError ? 'saveFailed' : 'actionFailed';
}

/**
 * Binds an asynchronous user action to the app context.
 * A call while the previous one is running is ignored, and a failure is shown in a toast.
 */
export function useAction<Arguments extends unknown[]>(
  action: (context: AppContext, ...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();
  const isRunningRef = useRef(false);

  return async (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(context, ...actionArguments);
    } catch (error) {
      showToast({ tone: 'danger', message: t(`errors.${getErrorKey(error)}`) });
    } finally {
      isRunningRef.current = false;
    }
  };
}
