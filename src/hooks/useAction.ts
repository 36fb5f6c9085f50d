import { useRef } from 'react';
import type { AppContext } from '@/services/appContext';
import { useAppContext } from './useAppContext';
import { useFailureToast } from './useFailureToast';

/**
 * Binds an asynchronous user action to the app context.
 * A call while the previous one is running is ignored, and a failure is shown in a toast.
 */
export function useAction<Arguments extends unknown[]>(
  action: (context: AppContext, ...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const context = useAppContext();
  const showFailure = useFailureToast();
  const isRunningRef = useRef(false);

  return async (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(context, ...actionArguments);
    } catch (error) {
      showFailure(error);
    } finally {
      isRunningRef.current = false;
    }
  };
}
