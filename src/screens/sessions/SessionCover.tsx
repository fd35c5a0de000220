import type { GroupSessionDetail } from '../../api/generated';
import { AppText, CoverArt, Stack } from '../../components';
import { useSessionHeadline } from './sessionTiming';

export function SessionCover({ session }: { session: GroupSessionDetail }) {
  const headline = useSessionHeadline(session);
  const activeType = session.kind === 'weekly' ? 'workout' : 'meditation';
  return (
    <CoverArt type={session.isCancelled ? 'neutral' : activeType} icon="people" height={150}>
      <Stack gap={2}>
        <AppText variant="overline">{headline}</AppText>
        <AppText variant="title" numberOfLines={3}>
          {session.title}
        </AppText>
      </Stack>
    </CoverArt>
  );
}
