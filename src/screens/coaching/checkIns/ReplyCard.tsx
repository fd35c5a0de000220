import type { CheckIn } from '../../../api/generated';
import { AppText, Avatar, Card, Chip, ListRow, Row, RowGroup, Stack } from '../../../components';
import { formatDateRange, formatRelativeTime } from '../../../utils/dates';
import { formatMacros } from '../../../utils/macros';
import { formatNumber, formatSignedNumber } from '../../../utils/numbers';

function TargetChangeRow({ previous, next }: NonNullable<CheckIn['targetChange']>) {
  const changeKcal = previous ? next.kcal - previous.kcal : 0;
  return (
    <ListRow
      icon="flame"
      iconTone="amber"
      title={`New target: ${formatNumber(next.kcal)} kcal`}
      subtitle={formatMacros(next)}
      trailing={changeKcal !== 0 && <Chip label={formatSignedNumber(changeKcal)} />}
    />
  );
}

/** The coach's reply and what it changed. Renders nothing before there is a reply. */
export function ReplyCard({
  checkIn,
  onOpenMeals,
}: {
  checkIn: CheckIn;
  onOpenMeals?: (range: NonNullable<CheckIn['mealPlanRange']>) => void;
}) {
  const { reply, repliedAt, coach, targetChange, mealPlanRange } = checkIn;
  if (!repliedAt) return null;
  const coachName = coach?.displayName ?? 'Your coach';
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={coachName} />
          <Stack flex gap={1}>
            <AppText variant="bodyStrong">{coachName}</AppText>
            <AppText variant="caption" tone="muted">
              Replied {formatRelativeTime(repliedAt)}
            </AppText>
          </Stack>
        </Row>
        <AppText selectable>{reply}</AppText>
      </Card>
      <RowGroup>
        {targetChange ? (
          <TargetChangeRow {...targetChange} />
        ) : (
          <ListRow icon="checkmark" title="Targets stay the same" />
        )}
        {mealPlanRange && (
          <ListRow
            icon="restaurant"
            title="New meals"
            subtitle={formatDateRange(mealPlanRange.from, mealPlanRange.to)}
            onPress={onOpenMeals && (() => onOpenMeals(mealPlanRange))}
          />
        )}
      </RowGroup>
    </>
  );
}
