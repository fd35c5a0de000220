import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, layout, radii, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

interface ToastOptions {
  isError?: boolean;
  onUndo?: () => void;
  /** `top` covers only the header's title. Use it for a short message about an action that repeats. */
  position?: 'top' | 'bottom';
}

const useToastStore = create<ToastOptions & { id: number; message: string; isVisible: boolean }>(() => ({
  id: 0,
  message: '',
  isVisible: false,
}));

/** Shows the result of an action, replacing the current toast. */
export function showToast(message: string, { isError, onUndo, position }: ToastOptions = {}): void {
  useToastStore.setState(({ id }) => ({ id: id + 1, message, isError, onUndo, position, isVisible: true }));
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}

/** A change of role or status replaces the host. A message outlives that, but an Undo would act on the old state. */
function hideUndoableToast(): void {
  if (useToastStore.getState().onUndo) hideToast();
}

export function ToastHost() {
  const { id, message, isError, onUndo, position, isVisible } = useToastStore();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useEffect(() => hideUndoableToast, []);
  useVoiceOverAnnouncement(isVisible ? message : undefined);
  if (!isVisible) return null;

  return (
    <Snackbar
      key={id}
      visible
      onDismiss={hideToast}
      duration={onUndo || isError ? LONG_DURATION_MS : DURATION_MS}
      action={onUndo && { label: 'Undo', onPress: onUndo, labelStyle: typography.label }}
      wrapperStyle={
        position === 'top'
          ? { top: insets.top, bottom: 'auto', paddingBottom: 0 }
          : { bottom: keyboardHeight + layout.tabBarHeight + spacing.md }
      }
      style={[styles.toast, position === 'top' && styles.betweenHeaderButtons, !onUndo && styles.passThrough]}
    >
      <Row>
        {position !== 'top' && (
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone={isError ? 'error' : 'primary'} />
        )}
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  betweenHeaderButtons: { marginHorizontal: spacing.gutter + layout.touchTarget + 4, marginVertical: 4 },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1 },
});
