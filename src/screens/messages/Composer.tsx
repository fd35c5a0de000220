import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MessageAttachment } from '../../api/generated';
import { zNewMessage } from '../../api/generated/zod.gen';
import {
  ActionSheet,
  Banner,
  Card,
  ComposerInput,
  FieldMessage,
  IconButton,
  requestConfirmation,
  Row,
  showToast,
  Stack,
  type MenuAction,
} from '../../components';
import { useMediaPicker } from '../../hooks/media/useMediaPicker';
import { useDraft, useMessages } from '../../hooks/messages/useMessages';
import { enqueueMessage } from '../../offline/messageQueue';
import { reportError } from '../../services/errorReporting';
import type { PickSource } from '../../services/mediaPicker';
import { radii, spacing } from '../../theme';
import { fillFirstName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { LocalImage } from '../media/shared/LocalImage';
import { AttachmentPicker } from './attachments/AttachmentPicker';
import { AttachmentRow } from './attachments/AttachmentRow';
import { useRecipeWarning } from './attachments/useRecipeWarning';
import { appendParagraph } from './savedReplies/appendParagraph';
import { SavedReplyBar } from './savedReplies/SavedReplyBar';
import { SavedReplyPicker } from './savedReplies/SavedReplyPicker';

type ComposerSheet = 'menu' | 'savedReplies' | MessageAttachment['kind'];

const MAX_BODY_LENGTH = zNewMessage.shape.body.maxLength ?? Infinity;

interface ComposerProps {
  memberId: string;
  /** Set for staff, who also get saved replies and attachments. */
  memberName?: string;
  placeholder: string;
}

export function Composer({ memberId, memberName, placeholder }: ComposerProps) {
  const newestMessage = useMessages(memberId).data?.[0];
  const [text, setText] = useDraft(memberId);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [attachment, setAttachment] = useState<MessageAttachment | null>(null);
  const [openSheet, setOpenSheet] = useState<ComposerSheet | null>(null);
  const { isChecking, warning } = useRecipeWarning(memberId, attachment);
  const { pickFile } = useMediaPicker('message_image');
  const body = text.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;
  const isEmpty = !body && !photoUri && !attachment;
  const closeSheet = () => setOpenSheet(null);

  function insertSavedReply(template: string): void {
    if (memberName) setText(appendParagraph(text, fillFirstName(template, memberName)));
  }

  function selectAttachment(selected: MessageAttachment): void {
    setAttachment(selected);
    closeSheet();
  }

  async function attachPhoto(source: PickSource): Promise<void> {
    const file = await pickFile(source);
    if (file) setPhotoUri(file.uri);
  }

  async function sendMessage(): Promise<void> {
    if (
      warning &&
      !(await requestConfirmation({
        title: 'Send this recipe?',
        message: warning,
        confirmLabel: 'Send anyway',
      }))
    )
      return;
    setText('');
    setPhotoUri(null);
    setAttachment(null);
    // A queued reply must not answer a question that arrives before its delivery.
    const seenUntil = newestMessage?.sentAt ?? new Date().toISOString();
    try {
      await enqueueMessage(
        { memberId, memberName, body, seenUntil, attachment: attachment ?? undefined },
        photoUri,
      );
    } catch (error) {
      reportError('enqueueMessage', error);
      setText(text);
      setPhotoUri(photoUri);
      setAttachment(attachment);
      showToast("We couldn't save that message. Your phone may be out of space.", { isError: true });
    }
  }

  const photoActions: MenuAction[] = [
    { label: 'Take a photo', icon: 'camera', onPress: () => attachPhoto('camera') },
    { label: 'Choose from library', icon: 'images', onPress: () => attachPhoto('library') },
  ];
  const staffActions: MenuAction[] = [
    { label: 'Saved reply', icon: 'flash', onPress: () => setOpenSheet('savedReplies') },
    { label: 'Recipe', icon: 'restaurant', onPress: () => setOpenSheet('recipe') },
    { label: 'Workout', icon: 'barbell', onPress: () => setOpenSheet('content') },
  ];
  const menuTitle = memberName ? 'Add to your message' : 'Add a photo';

  return (
    <Stack gap="xs" style={styles.composer}>
      {memberName && !body && !attachment && (
        <SavedReplyBar onSelect={insertSavedReply} onShowAll={() => setOpenSheet('savedReplies')} />
      )}
      {attachment && (
        <Card style={styles.attachmentCard}>
          <AttachmentRow
            attachment={attachment}
            control={
              <IconButton
                icon="close"
                label="Remove attachment"
                size={32}
                onPress={() => setAttachment(null)}
              />
            }
          />
        </Card>
      )}
      {warning && <Banner icon="warning" message={warning} />}
      {photoUri && (
        <Row gap="sm">
          <LocalImage source={photoUri} accessibilityLabel="Attached photo" style={styles.photo} />
          <IconButton icon="close" label="Remove photo" size={32} onPress={() => setPhotoUri(null)} />
        </Row>
      )}
      {excessLength > 0 && (
        <FieldMessage
          error={`That's ${formatCount(excessLength, 'character')} too long. Try sending it in two parts.`}
        />
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={memberName ? 'add' : 'image-outline'}
          tone="muted"
          label={menuTitle}
          onPress={() => setOpenSheet('menu')}
        />
        <ComposerInput aria-label="Message" placeholder={placeholder} value={text} onChangeText={setText} />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label="Send"
          disabled={isEmpty || isChecking || excessLength > 0}
          onPress={sendMessage}
        />
      </Row>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={menuTitle}
        subtitle="Only this chat and the program leads can see it."
        actions={memberName ? [...staffActions, ...photoActions] : photoActions}
      />
      {memberName && (
        <>
          <SavedReplyPicker
            isVisible={openSheet === 'savedReplies'}
            onClose={closeSheet}
            memberName={memberName}
            onSelect={insertSavedReply}
          />
          <AttachmentPicker
            kind={openSheet === 'recipe' || openSheet === 'content' ? openSheet : null}
            onSelect={selectAttachment}
            onClose={closeSheet}
          />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  attachmentCard: { paddingVertical: 0, paddingHorizontal: spacing.md },
  photo: { width: 72, height: 72, borderRadius: radii.field },
});
