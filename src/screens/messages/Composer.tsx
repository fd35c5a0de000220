import { Image } from 'expo-image';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { zNewMessage } from '../../api/generated/zod.gen';
import {
  ActionSheet,
  ComposerInput,
  FieldMessage,
  IconButton,
  Row,
  showToast,
  Stack,
} from '../../components';
import { useMediaPicker } from '../../hooks/media/useMediaPicker';
import { useDraft, useMessages } from '../../hooks/messages/useMessages';
import { enqueueMessage } from '../../offline/messageQueue';
import { reportError } from '../../services/errorReporting';
import type { PickSource } from '../../services/mediaPicker';
import { radii, spacing } from '../../theme';
import { formatCount } from '../../utils/numbers';

const MAX_BODY_LENGTH = zNewMessage.shape.body.maxLength ?? Infinity;

interface ComposerProps {
  memberId: string;
  /** Set for staff. */
  memberName?: string;
  placeholder: string;
}

export function Composer({ memberId, memberName, placeholder }: ComposerProps) {
  const newestMessage = useMessages(memberId).data?.[0];
  const [text, setText] = useDraft(memberId);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [isSourceMenuOpen, setIsSourceMenuOpen] = useState(false);
  const { pickFile } = useMediaPicker('message_image');
  const body = text.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;

  function openSourceMenu(): void {
    Keyboard.dismiss();
    setIsSourceMenuOpen(true);
  }

  async function attachPhoto(source: PickSource): Promise<void> {
    const file = await pickFile(source);
    if (file) setPhotoUri(file.uri);
  }

  async function sendMessage(): Promise<void> {
    setText('');
    setPhotoUri(null);
    // A queued reply must not answer a question that arrives before its delivery.
    const seenUntil = newestMessage?.sentAt ?? new Date().toISOString();
    try {
      await enqueueMessage({ memberId, memberName, body, seenUntil }, photoUri);
    } catch (error) {
      reportError('enqueueMessage', error);
      setText(text);
      setPhotoUri(photoUri);
      showToast("We couldn't save that message. Your phone may be out of space.", { isError: true });
    }
  }

  return (
    <Stack gap="xs" style={styles.composer}>
      {photoUri && (
        <Row gap="sm">
          <Image
            source={photoUri}
            cachePolicy="none"
            accessibilityLabel="Attached photo"
            style={styles.attachment}
          />
          <IconButton icon="close" label="Remove photo" size={32} onPress={() => setPhotoUri(null)} />
        </Row>
      )}
      {excessLength > 0 && (
        <FieldMessage
          error={`That's ${formatCount(excessLength, 'character')} too long. Try sending it in two parts.`}
        />
      )}
      <Row gap="sm" align="flex-end">
        <IconButton icon="image-outline" tone="muted" label="Add a photo" onPress={openSourceMenu} />
        <ComposerInput aria-label="Message" placeholder={placeholder} value={text} onChangeText={setText} />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label="Send"
          disabled={(!body && !photoUri) || excessLength > 0}
          onPress={sendMessage}
        />
      </Row>
      <ActionSheet
        isVisible={isSourceMenuOpen}
        onClose={() => setIsSourceMenuOpen(false)}
        title="Add a photo"
        subtitle="Only the people in this chat and the program leads can see it."
        actions={[
          { label: 'Take a photo', icon: 'camera', onPress: () => attachPhoto('camera') },
          { label: 'Choose from library', icon: 'images', onPress: () => attachPhoto('library') },
        ]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  attachment: { width: 72, height: 72, borderRadius: radii.field },
});
