import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, Row } from '../components';
import { NotificationBell } from '../screens/notifications/NotificationBell';
import { SyncBanner } from '../screens/today/offline/SyncBanner';
import { colors, layout, spacing } from '../theme';

interface MenuProps {
  /** Undefined when signed out. */
  onOpenMenu?: () => void;
}

interface HeaderProps {
  title?: string;
  hasWordmark?: boolean;
  left: ReactNode;
  right?: ReactNode;
  hasSyncBanner?: boolean;
  isTransparent?: boolean;
}

function Header({ title, hasWordmark, left, right, hasSyncBanner = true, isTransparent }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: insets.top }, !isTransparent && styles.opaque]}>
      <Row style={styles.bar}>
        <View style={styles.side}>{left}</View>
        <AppText
          variant={hasWordmark ? 'wordmark' : 'heading'}
          role={title ? 'heading' : undefined}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {hasWordmark ? 'Sorrel' : title}
        </AppText>
        <View style={styles.side}>{right}</View>
      </Row>
      {hasSyncBanner && <SyncBanner />}
    </View>
  );
}

function MenuButton({ onOpenMenu }: MenuProps) {
  return onOpenMenu && <IconButton icon="person" tone="primary" label="Open menu" onPress={onOpenMenu} />;
}

export function TabHeader({
  onOpenMenu,
  ...titleProps
}: MenuProps & Pick<HeaderProps, 'title' | 'hasWordmark'>) {
  return (
    <Header {...titleProps} left={<MenuButton onOpenMenu={onOpenMenu} />} right={<NotificationBell />} />
  );
}

/** Whether the header of a stack screen shows `SyncBanner` to a signed-in user. */
export function allowsSyncBanner({ route, options }: Pick<NativeStackHeaderProps, 'route' | 'options'>) {
  return !options.headerTransparent && route.name !== 'UnsentLogs';
}

/** Supports the `title`, `headerRight` and `headerTransparent` options. */
export function StackHeader({
  navigation,
  route,
  options,
  back,
  onOpenMenu,
}: NativeStackHeaderProps & MenuProps) {
  return (
    <Header
      title={options.title}
      isTransparent={options.headerTransparent}
      hasSyncBanner={onOpenMenu !== undefined && allowsSyncBanner({ route, options })}
      left={
        back ? (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        ) : (
          <MenuButton onOpenMenu={onOpenMenu} />
        )
      }
      right={options.headerRight?.({ canGoBack: back !== undefined })}
    />
  );
}

const styles = StyleSheet.create({
  opaque: { backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  side: { minWidth: layout.touchTarget, minHeight: layout.touchTarget, justifyContent: 'center' },
  title: { flex: 1 },
});
