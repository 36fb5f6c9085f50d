import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isPromptVisible: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Leaves without asking, after a save. A second call, from a double tap, does nothing. */
  leaveScreenOnce: (navigateAway: () => void) => void;
}

/** Intercepts every way of leaving the screen, Android back and the swipe included, while `isDirty`. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isPromptVisible: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    leaveScreenOnce: (navigateAway) => {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      navigateAway();
    },
  };
}
