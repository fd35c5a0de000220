import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type HostInstance, type LayoutChangeEvent } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, spacing } from '../theme';
import { Stack } from './Stack';

/** The space kept above and below a revealed view. It fits the error line of a text field. */
const REVEAL_MARGIN = spacing.xxl;

/** Scrolls the enclosing sheet the shortest distance that shows `view`. Null outside a sheet. */
export const RevealInSheetContext = createContext<((view: HostInstance | null) => void) | null>(null);

const SetFooterHeightContext = createContext<(height: number) => void>(() => {});

/**
 * The scrolling content of a `Sheet`. The library shrinks it to fit above the keyboard but does not scroll
 * it, and a native scroll view treats the area behind a `SheetFooter` as visible, so this component reveals
 * the focused input.
 */
export function SheetBody({ children }: { children: ReactNode }) {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  const hasFooter = footerHeight > 0;
  const coveredHeight = hasFooter ? footerHeight + bottomPadding : 0;

  // A sheet that steps between a list and a form gains or loses its footer. Each step starts at the top.
  useEffect(() => {
    if (scrollOffset.current > 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasFooter]);

  const revealView = useCallback(
    (view: HostInstance | null) => {
      if (!contentRef.current || viewportHeight.current === 0) return;
      view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + REVEAL_MARGIN - (viewportHeight.current - coveredHeight);
        const maxOffset = top - REVEAL_MARGIN;
        const y = Math.max(0, minOffset, Math.min(scrollOffset.current, maxOffset));
        if (y !== scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
      });
    },
    [coveredHeight],
  );

  const revealFocusedInput = () => revealView(TextInput.State.currentlyFocusedInput());

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeight.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  return (
    <Portal.Host>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          onFocus={revealFocusedInput}
          style={[styles.content, { paddingBottom: hasFooter ? coveredHeight + spacing.md : bottomPadding }]}
        >
          <SetFooterHeightContext value={setFooterHeight}>
            <RevealInSheetContext value={revealView}>{children}</RevealInSheetContext>
          </SetFooterHeightContext>
        </View>
      </BottomSheetScrollView>
    </Portal.Host>
  );
}

/** Pins the main action to the bottom of a sheet, and above the keyboard, while the rest scrolls. One per sheet. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const bottomPadding = useBottomPadding();
  const setFooterHeight = use(SetFooterHeightContext);
  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);

  return (
    <Portal>
      <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
        <LinearGradient colors={gradients.sheetFade} style={styles.footerFade} />
        <Stack gap="sm" onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {children}
        </Stack>
      </View>
    </Portal>
  );
}

/** Returns the ref for a view that shows `error`. In a sheet, a new error scrolls that view above the footer. */
export function useRevealedErrorRef(error: string | undefined) {
  const revealView = use(RevealInSheetContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (error) revealView?.(viewRef.current);
  }, [error, revealView]);
  return viewRef;
}

function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.xl;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: { marginTop: 'auto', paddingHorizontal: spacing.gutter, backgroundColor: colors.surface },
  footerFade: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
});
