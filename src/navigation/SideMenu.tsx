import { CommonActions, useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInLeft, SlideOutLeft } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Avatar, IconButton, ListRow, Row, RowGroup, Stack, useOverlay } from '../components';
import { requestSignOut } from '../hooks/accounts/useAuthSession';
import { useAccount } from '../hooks/useAccount';
import { colors, radii, spacing } from '../theme';
import type { AudienceRoutes } from './routes';

interface SideMenuProps {
  screens: AudienceRoutes['screens'];
  onClose: () => void;
}

export function SideMenu({ screens, onClose }: SideMenuProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { displayName, email } = useAccount();
  const items = screens
    .flatMap(({ name, title, menuItem }) => (menuItem ? [{ name, label: title, ...menuItem }] : []))
    .sort((first, second) => first.order - second.order);

  useOverlay(true, onClose);

  function openScreen(name: string) {
    onClose();
    navigation.dispatch(CommonActions.navigate(name));
  }

  return (
    <View role="dialog" aria-label="Menu" aria-modal style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.backdrop}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        entering={SlideInLeft}
        exiting={SlideOutLeft}
        style={[
          styles.panel,
          { paddingTop: insets.top + spacing.xs, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Row justify="space-between">
          <AppText variant="wordmark">Sorrel</AppText>
          <IconButton icon="close" label="Close menu" onPress={onClose} />
        </Row>
        <Row gap="md" style={styles.profile}>
          <Avatar name={displayName} size={52} />
          <Stack flex gap={2}>
            <AppText variant="heading" numberOfLines={2}>
              {displayName}
            </AppText>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {email}
            </AppText>
          </Stack>
        </Row>
        <ScrollView showsVerticalScrollIndicator={false}>
          <RowGroup variant="plain">
            {items.map(({ name, label, icon }) => (
              <ListRow key={name} title={label} icon={icon} onPress={() => openScreen(name)} />
            ))}
          </RowGroup>
        </ScrollView>
        <ListRow
          title="Sign out"
          titleTone="error"
          icon="log-out-outline"
          iconTone="error"
          trailing={null}
          onPress={requestSignOut}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flex: 1,
    width: '82%',
    maxWidth: 340,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopRightRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  profile: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.field },
});
