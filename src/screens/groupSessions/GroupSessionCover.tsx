import type { GroupSessionDetail } from '../../api/generated';
import { AppText, CoverArt, Stack } from '../../components';
import { useGroupSessionCountdown } from './groupSessionTiming';

/** A countdown replaces `caption` in the hour before and during the group session. */
export function GroupSessionCover({ session, caption }: { session: GroupSessionDetail; caption?: string }) {
  const headline = useGroupSessionCountdown(session) ?? caption;
  const activeType = session.kind === 'weekly' ? 'workout' : 'meditation';
  return (
    <CoverArt type={session.isCancelled ? 'neutral' : activeType} icon="people" height={150}>
      <Stack gap={2}>
        {headline ? <AppText variant="overline">{headline}</AppText> : null}
        <AppText variant="title" numberOfLines={3}>
          {session.title}
        </AppText>
      </Stack>
    </CoverArt>
  );
}
