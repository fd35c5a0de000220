import { useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText, IconButton, Row } from '../../src/components';
import { colors, radii, spacing } from '../../src/theme';
import { PREVIEW_STORAGE_KEYS } from '../preview/storageKeys';
import { AccountsSection } from './AccountsSection';
import { BackgroundSection } from './BackgroundSection';
import { BillingSection } from './BillingSection';
import { CohortsSection } from './CohortsSection';
import { CloseMenuContext } from './DevSection';
import { EmailsSection } from './EmailsSection';
import { HealthSection, RemindersSection } from './HabitsSection';

const SECTIONS = [
  AccountsSection,
  CohortsSection,
  BillingSection,
  HealthSection,
  RemindersSection,
  BackgroundSection,
  EmailsSection,
];

const isHandleHidden =
  Platform.OS === 'web' && localStorage.getItem(PREVIEW_STORAGE_KEYS.isDevMenuHidden) !== null;

/** Wraps the app from outside, so its sections cannot read the app's contexts. */
export function DevMenu({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <View style={styles.root}>
      {children}
      {!isHandleHidden && (
        <Pressable
          role="button"
          aria-label="Open dev menu"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={closeMenu}>
        <ScrollView style={styles.root} contentContainerStyle={styles.content}>
          <Row justify="space-between">
            <AppText variant="title">Dev menu</AppText>
            <IconButton icon="close" label="Close dev menu" onPress={closeMenu} />
          </Row>
          <CloseMenuContext value={closeMenu}>
            {SECTIONS.map((Section, index) => (
              <Section key={index} />
            ))}
          </CloseMenuContext>
        </ScrollView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  handle: {
    position: 'absolute',
    right: 0,
    top: '42%',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  grip: { width: 5, height: 44, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingVertical: 48 },
});
