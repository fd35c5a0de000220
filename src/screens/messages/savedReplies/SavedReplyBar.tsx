import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components';
import { useSavedReplies } from '../../../hooks/messages/useSavedReplies';
import { spacing } from '../../../theme';

interface SavedReplyBarProps {
  onSelect: (template: string) => void;
  onShowAll: () => void;
}

/** One button per saved reply, on a line that scrolls to the screen's edges. */
export function SavedReplyBar({ onSelect, onShowAll }: SavedReplyBarProps) {
  const { data: savedReplies = [] } = useSavedReplies();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Button
        variant="secondary"
        size="small"
        icon="flash"
        label={savedReplies.length > 0 ? 'All' : 'Saved replies'}
        accessibilityLabel="All saved replies"
        onPress={onShowAll}
      />
      {savedReplies.map(({ id, title, body }) => (
        <Button key={id} variant="secondary" size="small" label={title} onPress={() => onSelect(body)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
