import { useTranslation } from 'react-i18next';
import { StorageLimitError, StorageWriteError } from '@/store/createPersistedStore';
import { useToast } from './useToast';

function getErrorKey(error: unknown): 'storageLimit' | 'saveFailed' | 'actionFailed' {
  if (error instanceof StorageLimitError) return 'storageLimit';
  return error instanceof StorageWriteError ? 'saveFailed' : 'actionFailed';
}

export function useFailureToast(): (error: unknown) => void {
  const showToast = useToast();
  const { t } = useTranslation();
  return (error) => showToast({ tone: 'danger', message: t(`errors.${getErrorKey(error)}`) });
}
