import { StyleSheet } from 'react-native';

import type { ContentItem } from '../../../api/generated';
import { AppText, Button, Icon, Row } from '../../../components';
import { useSignedMedia } from '../../../hooks/media/useSignedMedia';
import { hasVideo, saveItem, type VideoItem } from '../../../stores/downloads';
import { layout } from '../../../theme';
import { DownloadActions } from './DownloadActions';
import { formatFileSize } from '../../../utils/numbers';
import { useDownloadStatus } from './downloadStatus';

/** Starts, follows and removes the download of the video of `item`. Renders nothing without a video. */
export function DownloadControl({ item }: { item: ContentItem }) {
  return hasVideo(item) ? <VideoDownloadControl item={item} /> : null;
}

function VideoDownloadControl({ item }: { item: VideoItem }) {
  const { isSaved, isInWeek, isStored, hasFailed, label } = useDownloadStatus(item);
  const sizeBytes = useSignedMedia(item.videoId).media?.sizeBytes;

  if (!isSaved && !isInWeek) {
    return (
      <Button
        variant="text"
        icon="download-outline"
        label={sizeBytes ? `Download · ${formatFileSize(sizeBytes)}` : 'Download'}
        onPress={() => saveItem(item)}
        style={styles.button}
      />
    );
  }
  const tone = hasFailed ? 'amber' : 'muted';
  return (
    <Row gap="xs" style={styles.status}>
      <Icon
        name={isStored ? 'checkmark-circle' : 'download-outline'}
        size={18}
        tone={isStored ? 'primary' : tone}
      />
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
      <DownloadActions item={item} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  status: { minHeight: layout.touchTarget },
  label: { flex: 1 },
});
