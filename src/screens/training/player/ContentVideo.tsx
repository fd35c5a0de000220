import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentItem } from '../../../api/generated';
import { AppText, Chip, Row } from '../../../components';
import { formatDuration } from '../../../utils/units';
import { VideoPlayer } from '../../media/shared/VideoPlayer';
import { DownloadControl } from '../downloads/DownloadControl';
import { ContentCover } from '../../media/shared/ContentCover';
import { EQUIPMENT_LABELS, getContentAppearance } from '../shared/contentLabels';
import type { UpdateDraft } from './useWorkoutDraft';

const POSITION_SAVE_INTERVAL_SECONDS = 3;

interface ContentVideoProps {
  item: ContentItem;
  startSeconds: number;
  updateDraft: UpdateDraft;
}

/** The video of `item`, or its cover when it has none. Saves the position for a later resume. */
export function ContentVideo({ item, startSeconds, updateDraft }: ContentVideoProps) {
  const savedSecondsRef = useRef(startSeconds);
  if (!item.videoId) return <ContentCover item={item} variant="full" height={130} />;

  function savePosition(positionSeconds: number) {
    if (Math.abs(positionSeconds - savedSecondsRef.current) < POSITION_SAVE_INTERVAL_SECONDS) return;
    savedSecondsRef.current = positionSeconds;
    updateDraft({ positionSeconds });
  }

  return (
    <VideoPlayer
      media={item.videoId}
      audioMode={item.type === 'workout' ? 'mixed' : 'background'}
      title={item.title}
      startSeconds={startSeconds}
      poster={<ContentCover item={item} variant="full" height={170} style={styles.poster} />}
      onPositionChange={savePosition}
      onEnd={() => updateDraft({ positionSeconds: 0 })}
    />
  );
}

export function ContentDetails({ item }: { item: ContentItem }) {
  const { label, tone } = getContentAppearance(item);
  return (
    <>
      <Row wrap gap="xs">
        <Chip label={formatDuration(item.durationMin)} tone={tone} />
        <Chip label={label} />
        {item.equipment.map((key) => (
          <Chip key={key} label={EQUIPMENT_LABELS[key]} />
        ))}
      </Row>
      {item.description ? (
        <AppText variant="caption" tone="muted">
          {item.description}
        </AppText>
      ) : null}
      <DownloadControl item={item} />
    </>
  );
}

const styles = StyleSheet.create({ poster: { flex: 1 } });
