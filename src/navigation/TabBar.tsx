import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText, CountBadge, Icon, Touchable, type IconName } from '../components';
import { applyOpacity, colors, gradients, layout, radii, spacing } from '../theme';
import type { TabRoute } from './defineRoute';

const FADE_COLORS = [applyOpacity(gradients.background[2], 0), gradients.background[2]] as const;

/** The floating tab bar. `tabs` has the same order as `state.routes`. */
export function TabBar({ state, navigation, insets, tabs }: BottomTabBarProps & { tabs: TabRoute[] }) {
  const bottom = Math.max(insets.bottom, spacing.md);
  return (
    <>
      <LinearGradient
        colors={FADE_COLORS}
        locations={[0, 0.3]}
        style={[styles.fade, { height: bottom + layout.tabBarHeight + spacing.lg }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const tab = tabs[index];
          const isSelected = index === state.index;
          function selectTab() {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name, route.params);
          }
          return tab && <TabButton key={route.key} tab={tab} isSelected={isSelected} onPress={selectTab} />;
        })}
      </View>
    </>
  );
}

const useNoBadge = () => 0;

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: TabRoute;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { title, icon, useBadgeCount = useNoBadge } = tab;
  const badgeCount = useBadgeCount();
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? icon : (`${icon}-outline` as IconName)} size={23} tone={tone} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText variant="smallStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    height: layout.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: radii.cover,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  badge: { position: 'absolute', top: -6, left: 15 },
});
