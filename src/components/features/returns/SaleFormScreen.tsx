import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '@/components/features/errors/NotFoundScreen';
import { useAppContext } from '@/hooks/useAppContext';
import { createSaleDraft, type SaleDraftSource } from '@/services/createSaleDraft';
import { SaleForm } from './SaleForm';

export function SaleFormScreen(): ReactNode {
  const context = useAppContext();
  const params = useLocalSearchParams<SaleDraftSource>();
  const [draft] = useState(() => createSaleDraft(context, params));
  return draft ? <SaleForm draft={draft} /> : <NotFoundScreen />;
}
