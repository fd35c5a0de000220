import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Touchable } from '../../components';
import { colors, spacing } from '../../theme';
import { SignedImage } from '../media/shared/SignedImage';
import { AttachmentCard } from './attachments/AttachmentCard';
import { Bubble, PHOTO_WIDTH } from './Bubble';
import { PlanUpdateCard } from './PlanUpdateCard';
import type { MessageItem } from './threadItems';

const MIN_PHOTO_HEIGHT = 120;
const MAX_PHOTO_HEIGHT = 280;

interface MessageRowProps extends Omit<MessageItem, 'type' | 'key'> {
  onOpenPhoto: (messageId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  origin,
  senderName,
  caption,
  onOpenPhoto,
}: MessageRowProps) {
  const { body, image, attachment, planUpdate, memberId } = message;
  if (planUpdate) return <PlanUpdateCard planUpdate={planUpdate} memberId={memberId} />;
  return (
    <Bubble
      origin={origin}
      body={body}
      senderName={senderName}
      photo={(image || (!body && !attachment)) && <Photo message={message} onOpenPhoto={onOpenPhoto} />}
      attachment={attachment && <AttachmentCard attachment={attachment} memberId={memberId} />}
      caption={
        caption && (
          <AppText variant="small" tone="muted">
            {caption}
          </AppText>
        )
      }
    />
  );
});

function Photo({ message, onOpenPhoto }: Pick<MessageRowProps, 'message' | 'onOpenPhoto'>) {
  const { image } = message;
  if (!image) {
    return (
      <Row gap="xs" style={styles.deletedPhoto}>
        <Icon name="image-outline" size={18} tone="muted" />
        <AppText tone="muted">Photo deleted</AppText>
      </Row>
    );
  }
  const naturalHeight = (PHOTO_WIDTH * (image.height ?? 1)) / (image.width ?? 1);
  const height = Math.min(MAX_PHOTO_HEIGHT, Math.max(MIN_PHOTO_HEIGHT, naturalHeight));
  return (
    <Touchable aria-label="Open photo" onPress={() => onOpenPhoto(message.id)}>
      <SignedImage media={image} style={{ height }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  deletedPhoto: { paddingHorizontal: 14, paddingVertical: spacing.sm, backgroundColor: colors.surface },
});
