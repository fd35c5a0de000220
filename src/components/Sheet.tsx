import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { confirmDiscard } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { useOverlay } from './Overlay';
import { SheetBody } from './SheetBody';
import { Row, Stack } from './Stack';
import { hideToast } from './Toast';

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
  const { topInset, maxHeight } = useSheetBounds(isVisible);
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
      topInset={topInset}
      maxDynamicContentSize={maxHeight}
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
          <SheetBody>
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
            {children}
          </SheetBody>
        </View>
      </FrozenWhileClosing>
    </BottomSheetModal>
  );
}

/**
 * Keeps an open sheet on the window's bottom edge when the window changes, as in split screen. The library
 * does not remeasure for a new `topInset`, so that stays constant while `isVisible`. It also skips a move to
 * position 0 after a resize, so `maxHeight` leaves a gap below `topInset`.
 */
function useSheetBounds(isVisible: boolean) {
  const windowHeight = useWindowDimensions().height;
  const safeAreaTop = useSafeAreaInsets().top;
  const [topInset, setTopInset] = useState(safeAreaTop);
  if (!isVisible && topInset !== safeAreaTop) setTopInset(safeAreaTop);
  return { topInset, maxHeight: windowHeight - Math.max(topInset, safeAreaTop) - spacing.xl };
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
  dialog: { flex: 1 },
});
