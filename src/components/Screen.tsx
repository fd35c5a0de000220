import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useId, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, gradients, layout, spacing } from '../theme';

const IsInScreenContext = createContext(false);

/** The height at the bottom of the screen that the home indicator and the floating tab bar cover. */
export function useBottomInset(): number {
  const safeAreaInset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? safeAreaInset + layout.tabBarHeight + spacing.sm : safeAreaInset;
}

/** A pull-to-refresh control that spins only for a refresh that the user started. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const runRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

interface ScreenFrameProps {
  children: ReactNode;
  /** Fixed above the content, such as a `SegmentedControl`. */
  header?: ReactNode;
  /** Pads the status bar area, for a route without the navigator's header. */
  isHeaderless?: boolean;
  /** Adds the green glow of the sign-up and onboarding screens. */
  hasGlow?: boolean;
}

/** The background and the fixed header, without padding or scrolling. A nested frame is transparent. */
export function ScreenFrame({ children, header, isHeaderless, hasGlow }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const isNested = use(IsInScreenContext);
  return (
    <View style={[styles.fill, isHeaderless && { paddingTop: insets.top }]}>
      {!isNested && (
        <LinearGradient
          colors={gradients.background}
          locations={[0.08, 0.55, 1]}
          start={{ x: 0.35, y: 0 }}
          end={{ x: 0.65, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasGlow && <Glow isBelowHeader={!isHeaderless} />}
      {header ? <View style={styles.header}>{header}</View> : null}
      <IsInScreenContext value>{children}</IsInScreenContext>
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Fixed below the content, and kept above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The spinner stops when the returned promise settles. */
  onRefresh?: () => unknown;
  /** A change of this value remounts the content, scrolled to the top. */
  scrollKey?: string | number;
}

/** A scrolling screen. It owns the gutter, the gap between children, the safe area and the keyboard. */
export function Screen({ children, footer, onRefresh, scrollKey, ...frameProps }: ScreenProps) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        key={scrollKey}
        bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

interface ScreenFooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footerGround, { paddingBottom: bottomInset }]}
    >
      <LinearGradient colors={gradients.bottomFade} style={styles.footerFade} />
      <View style={styles.footer} onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Below the opaque header, the glow fades out before its top edge so that no hard edge is visible. */
function Glow({ isBelowHeader }: { isBelowHeader: boolean }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height={420} style={styles.glow}>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx="50%"
          cy={isBelowHeader ? '50%' : '28%'}
          r={isBelowHeader ? '50%' : '70%'}
        >
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  glow: { position: 'absolute', top: 0, pointerEvents: 'none' },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footerGround: { backgroundColor: gradients.bottomFade[1] },
  footerFade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
