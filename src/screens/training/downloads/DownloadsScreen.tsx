import { useNavigation } from '@react-navigation/native';

import {
  Button,
  EmptyState,
  ListRow,
  requestConfirmation,
  RowGroup,
  Screen,
  SectionHeader,
  SwitchRow,
} from '../../../components';
import {
  clearSelection,
  listSelectedItems,
  setWeekEnabled,
  useDownloadSelection,
  type VideoItem,
} from '../../../stores/downloads';
import { ContentCover } from '../../media/shared/ContentCover';
import { DownloadActions } from './DownloadActions';
import { useDownloadStatus, useStorageSummary } from './downloadStatus';

async function confirmRemoveAll(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Remove all downloads?',
    message: 'Your week will stop downloading too. You can still play every video online.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (isConfirmed) clearSelection();
}

export function DownloadsScreen() {
  const selection = useDownloadSelection();
  const storageSummary = useStorageSummary();
  const items = listSelectedItems(selection);

  return (
    <Screen>
      <RowGroup>
        <SwitchRow
          icon="wifi"
          title="Download my week"
          subtitle="The next 7 days, on Wi-Fi. Past days are cleared for you."
          value={selection.isWeekEnabled}
          onChange={setWeekEnabled}
        />
      </RowGroup>
      {items.length > 0 ? (
        <>
          <SectionHeader title={storageSummary ?? 'Videos'} />
          <RowGroup>
            {items.map((item) => (
              <DownloadRow key={item.videoId} item={item} />
            ))}
          </RowGroup>
          <Button label="Remove all" variant="text" tone="error" onPress={confirmRemoveAll} />
        </>
      ) : (
        <EmptyState
          icon="download-outline"
          title={selection.isWeekEnabled ? 'No videos in your week yet' : 'Take your videos anywhere'}
          message="Tap Download under a video to play it without a connection."
        />
      )}
    </Screen>
  );
}

function DownloadRow({ item }: { item: VideoItem }) {
  const navigation = useNavigation();
  const { label, hasFailed, isInWeek } = useDownloadStatus(item);
  return (
    <ListRow
      title={item.title}
      subtitle={isInWeek ? `${label}\nIn your week` : label}
      subtitleTone={hasFailed ? 'amber' : 'muted'}
      leading={<ContentCover item={item} height={56} />}
      control={<DownloadActions item={item} />}
      onPress={() => navigation.navigate('Player', { contentId: item.id })}
    />
  );
}
