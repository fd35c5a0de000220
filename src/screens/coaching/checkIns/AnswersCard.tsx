import type { CheckIn } from '../../../api/generated';
import { AppText, Card, CardHeader, ProgressBar, Row, Stack } from '../../../components';
import type { Tone } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { RATING_SCALES } from './ratingScales';

function getRatingTone(rating: number, isHighGood: boolean): Tone {
  const score = isHighGood ? rating : 6 - rating;
  if (score >= 4) return 'primary';
  return score === 3 ? 'blue' : 'amber';
}

function TextAnswer({ label, text }: { label: string; text: string }) {
  if (!text) return null;
  return (
    <Stack gap={2}>
      <AppText variant="overline" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Stack>
  );
}

export function AnswersCard({ title, checkIn }: { title: string; checkIn: CheckIn }) {
  return (
    <Card>
      <CardHeader title={title} subtitle={`Sent ${formatRelativeTime(checkIn.submittedAt)}`} />
      <Row gap="md" align="flex-start">
        {RATING_SCALES.map(({ name, title: label, labels, isHighGood }) => (
          <Stack key={name} flex gap={4}>
            <AppText variant="small" tone="muted">
              {label}
            </AppText>
            <ProgressBar
              label={label}
              progress={checkIn[name] / labels.length}
              tone={getRatingTone(checkIn[name], isHighGood)}
            />
            <AppText variant="label">{labels[checkIn[name] - 1]}</AppText>
          </Stack>
        ))}
      </Row>
      <TextAnswer label="A win" text={checkIn.win} />
      <TextAnswer label="A question" text={checkIn.question} />
    </Card>
  );
}
