import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenOverlayCount = create(() => 0);

/**
 * Makes a sheet, menu or dialog modal while `isOpen`: Android's Back calls `onBack` of the overlay that
 * opened last, and screen readers skip the `OverlayBackground`.
 */
export function useOverlay(isOpen: boolean, onBack: () => unknown): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isOpen) return;
    useOpenOverlayCount.setState((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => {
      subscription.remove();
      useOpenOverlayCount.setState((count) => count - 1);
    };
  }, [isOpen]);
}

/** Hides `children` from screen readers under an open overlay. A native `View` ignores `aria-modal`. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const isCovered = useOpenOverlayCount((count) => count > 0);
  return (
    <View
      // A flattened view would reparent the native stack each time that these props change.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
