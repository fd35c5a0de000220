import { StyleSheet } from 'react-native';

import { getProblemMessage } from '../../api/problemMessages';
import { AppText, Button, Row } from '../../components';
import { messageQueue } from '../../offline/messageQueue';
import { useIsOffline } from '../../stores/connectivity';
import { AttachmentCard } from './attachments/AttachmentCard';
import { Bubble, PHOTO_WIDTH } from './Bubble';
import { LocalPhoto } from './LocalPhoto';
import type { UnsentMessage } from './threadItems';

export function UnsentMessageRow({ entry, isLast }: { entry: UnsentMessage; isLast: boolean }) {
  const isOffline = useIsOffline();
  const { body, imageId, attachment, memberId } = entry.payload;

  const failureCaption = entry.problem && (
    <>
      <AppText variant="small" tone="error" align="right" role="alert">
        {`Not sent. ${getProblemMessage(entry.problem)}`}
      </AppText>
      <Row gap="lg">
        <Button variant="text" tone="muted" label="Delete" onPress={() => void messageQueue.discard(entry)} />
        <Button variant="text" label="Retry" icon="refresh" onPress={() => void messageQueue.retry(entry)} />
      </Row>
    </>
  );
  const pendingCaption = isLast && (
    <AppText variant="small" tone="muted">
      {isOffline ? "Will send when you're back online" : 'Sending…'}
    </AppText>
  );

  return (
    <Bubble
      origin="own"
      isUnsent
      body={body}
      photo={imageId && <LocalPhoto key={imageId} imageId={imageId} style={styles.photo} />}
      attachment={attachment && <AttachmentCard attachment={attachment} memberId={memberId} />}
      caption={failureCaption ?? pendingCaption}
    />
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_WIDTH, opacity: 0.7 },
});
