import { AppText, CoverArt, ListRow, RowGroup, Stack } from '../../../components';
import { LIMITS } from '../../../utils/limits';

export function FilmingTips({ exerciseName }: { exerciseName?: string }) {
  return (
    <>
      <CoverArt type="workout" icon="videocam" height={132}>
        <Stack gap={2}>
          <AppText variant="overline">Up to {LIMITS.MAX_VIDEO_SECONDS} seconds</AppText>
          <AppText variant="title" numberOfLines={2}>
            {exerciseName ?? 'Show us a few reps'}
          </AppText>
        </Stack>
      </CoverArt>
      <RowGroup>
        <ListRow
          icon="phone-portrait"
          title="Phone at hip height"
          subtitle="From the side works for most moves."
        />
        <ListRow
          icon="body"
          iconTone="blue"
          title="Head to toe in frame"
          subtitle="Three to five reps are plenty."
        />
      </RowGroup>
    </>
  );
}
