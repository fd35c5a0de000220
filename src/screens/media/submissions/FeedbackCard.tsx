import type { Feedback } from '../../../api/generated';
import { AppText, Avatar, Card, Row, Stack } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import { MomentChip } from './MomentChip';

export const getCoachName = ({ coach }: Feedback) => coach?.displayName ?? 'Former coach';

export function FeedbackCard({
  feedback,
  onSeek,
}: {
  feedback: Feedback;
  onSeek: (seconds: number) => void;
}) {
  return (
    <Card>
      <Row>
        <Avatar name={getCoachName(feedback)} size={34} />
        <Stack flex gap={0}>
          <AppText variant="label" numberOfLines={1}>
            {getCoachName(feedback)}
          </AppText>
          <AppText variant="small" tone="muted">
            {formatRelativeTime(feedback.createdAt)}
          </AppText>
        </Stack>
        {feedback.atSeconds !== null && <MomentChip atSeconds={feedback.atSeconds} onSeek={onSeek} />}
      </Row>
      <AppText selectable>{feedback.text}</AppText>
    </Card>
  );
}
