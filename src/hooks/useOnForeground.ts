import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount and each time the app returns to the foreground, while `isEnabled`. */
export function useOnForeground(callback: () => unknown, isEnabled = true): void {
  const handleForeground = useEffectEvent(callback);

  useEffect(() => {
    if (!isEnabled) return;
    handleForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
