import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { applyOpacity, radii, spacing, tones } from '../theme';
import type { FieldChange } from '../utils/fieldChanges';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const TITLE = 'This changed while you were editing';
const MAX_LIST_HEIGHT = 104;

/**
 * Lists the fields that another save changed. In a footer above the keyboard, the list would cover the form,
 * so it closes the keyboard when it appears and shows only its title while the keyboard is open.
 */
export function EditConflictBanner({ changes }: { changes: FieldChange[] }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useEffect(() => Keyboard.dismiss(), []);
  useVoiceOverAnnouncement(TITLE);
  return (
    <Stack role="alert" gap="xs" style={styles.banner}>
      <Row>
        <Icon name="git-compare" size={19} tone="amber" />
        <AppText variant="label" tone="amber" style={styles.title}>
          {TITLE}
        </AppText>
      </Row>
      {!isKeyboardVisible && (
        <>
          <ScrollView style={styles.list} nestedScrollEnabled persistentScrollbar>
            {changes.map(({ label, text }) => (
              <AppText key={label} variant="caption">
                {label}: {text || 'none'}
              </AppText>
            ))}
          </ScrollView>
          <AppText variant="caption" tone="muted">
            Your edits are kept. Check them and try again.
          </AppText>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: applyOpacity(tones.amber),
  },
  title: { flex: 1 },
  list: { maxHeight: MAX_LIST_HEIGHT },
});
