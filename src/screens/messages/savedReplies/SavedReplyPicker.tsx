import { useNavigation } from '@react-navigation/native';

import {
  AppText,
  Button,
  ListRow,
  QueryView,
  RowGroup,
  Sheet,
  SkeletonRows,
  type SheetProps,
} from '../../../components';
import { useSavedReplies } from '../../../hooks/messages/useSavedReplies';
import { fillFirstName } from '../../../utils/names';

interface SavedReplyPickerProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  /** Fills the placeholder in the previews. */
  memberName?: string;
  onSelect: (template: string) => void;
}

export function SavedReplyPicker({ isVisible, onClose, memberName, onSelect }: SavedReplyPickerProps) {
  const navigation = useNavigation();
  const query = useSavedReplies();

  function selectReply(template: string): void {
    onClose();
    onSelect(template);
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('SavedReplies');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Saved replies">
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {(savedReplies) => (
          <>
            {savedReplies.length === 0 ? (
              <AppText tone="muted">
                Write an answer once, then add it in a tap, with her name filled in.
              </AppText>
            ) : (
              <RowGroup variant="plain">
                {savedReplies.map(({ id, title, body }) => (
                  <ListRow
                    key={id}
                    title={title}
                    subtitle={memberName ? fillFirstName(body, memberName) : body}
                    subtitleLines={2}
                    trailing={null}
                    onPress={() => selectReply(body)}
                  />
                ))}
              </RowGroup>
            )}
            <Button
              variant="secondary"
              icon="create-outline"
              label={savedReplies.length === 0 ? 'Write one' : 'Add or edit'}
              onPress={openEditor}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
