import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { confirmDiscard } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { useOverlay } from './Overlay';
import { Row, Stack } from './Stack';
import { hideToast } from './Toast';

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isVisible: boolean;
  /** Called when the user dismisses the sheet, and not when `isVisible` becomes false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Disables the dismiss gestures, and makes the close button request confirmation. */
  hasUnsavedChanges?: boolean;
  /** Mounted on each opening. Contexts of the calling screen, such as its route, do not reach them. */
  children: ReactNode;
}

/** A modal bottom sheet that fits its content and scrolls when that is taller than the screen. */
export function Sheet({
  isVisible,
  onClose,
  title,
  subtitle,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (!isVisible) return;
    const modal = modalRef.current;
    isPresented.current = true;
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    return () => {
      // Dismissing a modal that is already dismissed makes it ignore the next present().
      if (isPresented.current) modal?.dismiss();
      isPresented.current = false;
    };
  }, [isVisible]);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useOverlay(isVisible, requestClose);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enablePanDownToClose={!hasUnsavedChanges}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={hasUnsavedChanges ? InertBackdrop : Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <FrozenWhileClosing isVisible={isVisible}>
        <View role="dialog" aria-modal style={styles.dialog}>
          <Portal.Host>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Stack style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
                <Row align="flex-start">
                  <Stack flex gap={2}>
                    <AppText variant="title" role="heading">
                      {title}
                    </AppText>
                    {subtitle ? (
                      <AppText variant="caption" tone="muted">
                        {subtitle}
                      </AppText>
                    ) : null}
                  </Stack>
                  <IconButton
                    icon="close"
                    label="Close"
                    variant="tinted"
                    tone="muted"
                    size={30}
                    onPress={requestClose}
                  />
                </Row>
                <IsInSheetContext value>{children}</IsInSheetContext>
              </Stack>
            </BottomSheetScrollView>
          </Portal.Host>
        </View>
      </FrozenWhileClosing>
    </BottomSheetModal>
  );
}

/** The last child of a sheet whose content can be long. Keeps its main action in view while the rest scrolls. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  return (
    <View style={{ height }}>
      <Portal>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Stack gap="sm" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
            {children}
          </Stack>
        </View>
      </Portal>
    </View>
  );
}

/** Keeps the last content while the sheet slides out, when the caller may have cleared the data behind it. */
const FrozenWhileClosing = memo(
  function FrozenWhileClosing({ children }: Pick<SheetProps, 'isVisible' | 'children'>) {
    return children;
  },
  (_previous, next) => !next.isVisible,
);

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.65} />;
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.panel, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  dialog: { flex: 1 },
  footer: {
    marginTop: 'auto',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
});
