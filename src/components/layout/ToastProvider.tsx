import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { ToastContext, type Toast } from '@/hooks/useToast';
import { withOpacity } from '@/lib/theme';

const TOAST_DURATIONS_MS = { success: 2_000, danger: 4_000 };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          role="alert"
          className="absolute inset-x-4 flex-row items-center gap-2.5 rounded-control border border-muted/40 bg-surface px-4 py-3.5"
          style={{
            top: insets.top + 8,
            pointerEvents: 'none',
            boxShadow: `0 8px 24px ${withOpacity(colors.scrim, 0.2)}`,
          }}
        >
          <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} color={toast.tone} />
          <Text className="flex-1 font-semibold">{toast.message}</Text>
        </View>
      )}
    </ToastContext>
  );
}
