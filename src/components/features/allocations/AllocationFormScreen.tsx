import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '@/components/features/errors/NotFoundScreen';
import { useAppContext } from '@/hooks/useAppContext';
import { createAllocationDraft, type AllocationDraftSource } from '@/services/createAllocationDraft';
import { AllocationForm } from './AllocationForm';

export function AllocationFormScreen(): ReactNode {
  const context = useAppContext();
  const params = useLocalSearchParams<AllocationDraftSource & { paste?: string }>();
  // Read once: a capture or a sync while the user types must not reset the form.
  const [draft] = useState(() => createAllocationDraft(context, params));
  return draft ? (
    <AllocationForm draft={draft} startsWithPaste={params.paste !== undefined} />
  ) : (
    <NotFoundScreen />
  );
}
