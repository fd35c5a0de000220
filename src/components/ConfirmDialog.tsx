import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { create } from 'zustand';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useOverlay } from './Overlay';
import { Stack } from './Stack';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({ pending: null }));

/** Opens a dialog. Resolves to `true` when the user confirms, and to `false` on dismissal. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  Keyboard.dismiss();
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ pending: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: "What you've entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

export function ConfirmDialogHost() {
  const pending = useConfirmationStore((state) => state.pending);
  useEffect(() => () => settleConfirmation(false), []);
  useOverlay(pending !== null, () => settleConfirmation(false));
  if (!pending) return null;

  return (
    <Portal>
      <Dialog visible onDismiss={() => settleConfirmation(false)} style={styles.dialog}>
        <Stack role="alertdialog" aria-label={pending.title} gap="sm" style={styles.content}>
          <AppText variant="title" role="heading">
            {pending.title}
          </AppText>
          <AppText tone="muted" style={styles.message}>
            {pending.message}
          </AppText>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => settleConfirmation(true)}
          />
          <Button
            label={pending.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => settleConfirmation(false)}
          />
        </Stack>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  message: { marginBottom: spacing.sm },
});
