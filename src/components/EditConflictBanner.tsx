import { ScrollView, StyleSheet } from 'react-native';

import { applyOpacity, radii, spacing, tones } from '../theme';
import type { FieldChange } from '../utils/fieldChanges';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const TITLE = 'This changed while you were editing';
const MAX_LIST_HEIGHT = 104;

/** Lists the fields that another save changed. */
export function EditConflictBanner({ changes }: { changes: FieldChange[] }) {
  useVoiceOverAnnouncement(TITLE);
  return (
    <Stack role="alert" gap="xs" style={styles.banner}>
      <Row>
        <Icon name="git-compare" size={19} tone="amber" />
        <AppText variant="label" tone="amber" style={styles.title}>
          {TITLE}
        </AppText>
      </Row>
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
