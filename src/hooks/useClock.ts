import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { toKstDate, type KstDate } from '@/domain/kst';
import { subscribeToForeground } from '@/lib/subscribeToForeground';

function subscribeToMinutes(onMinuteChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }
  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    onMinuteChange();
  }

  scheduleTick();
  // Timers are suspended in the background.
  const unsubscribe = subscribeToForeground(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Renders again at midnight in Korea. */
export function useToday(): KstDate {
  return useSyncExternalStore(subscribeToMinutes, () => toKstDate(new Date()));
}

/** Returns the start of the current minute, and renders again every minute. */
export function useCurrentMinute(): Date {
  const epochMinute = useSyncExternalStore(subscribeToMinutes, () =>
    Math.floor(Date.now() / millisecondsInMinute),
  );
  return new Date(epochMinute * millisecondsInMinute);
}
