import { createContext, use } from 'react';

export interface Toast {
  tone: 'success' | 'danger';
  message: string;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}
