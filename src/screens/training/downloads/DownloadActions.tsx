import { IconButton, ProgressRing, Row } from '../../../components';
import { removeSavedItem, saveItem, setFailure, type VideoItem } from '../../../stores/downloads';
import { useDownloadStatus } from './downloadStatus';

/** The controls of a selected item. One that only the week holds leaves with the week, so it has no Remove. */
export function DownloadActions({ item }: { item: VideoItem }) {
  const { isSaved, isStored, hasFailed, progress } = useDownloadStatus(item);
  const isWaitingForWeek = !isSaved && !isStored && !hasFailed && progress === undefined;
  return (
    <Row gap={0}>
      {progress !== undefined && (
        <ProgressRing label={`Downloading ${item.title}`} progress={progress} size={24} strokeWidth={3} />
      )}
      {hasFailed && (
        <IconButton
          icon="refresh"
          variant="plain"
          label={`Retry, ${item.title}`}
          onPress={() => setFailure(item.videoId, undefined)}
        />
      )}
      {isWaitingForWeek && (
        <IconButton
          icon="download-outline"
          variant="plain"
          label={`Download now, ${item.title}`}
          onPress={() => saveItem(item)}
        />
      )}
      {isSaved && (
        <IconButton
          icon={isStored ? 'trash-outline' : 'close'}
          variant="plain"
          tone="muted"
          label={`${isStored ? 'Remove' : 'Cancel'} download, ${item.title}`}
          onPress={() => removeSavedItem(item.id)}
        />
      )}
    </Row>
  );
}
