import type { MealPlanDay, MealPlanWeek } from '../../../api/generated';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  ErrorBanner,
  ListRow,
  RowGroup,
  TextDisc,
} from '../../../components';
import { formatDateRange, formatWeekday } from '../../../utils/dates';
import { describeMisses, formatDayTotals } from '../../nutrition/mealPlanning/dayStatus';

interface MealDraftCardProps {
  /** The draft that will be published with the reply. */
  week: MealPlanWeek | undefined;
  /** A draft exists, but it was made for other targets. */
  isOutdated: boolean;
  isBusy: boolean;
  error: unknown;
  onDraft: () => void;
  onDiscard: () => void;
}

function DraftDayRow({ day }: { day: MealPlanDay }) {
  const { date, meals, misses } = day;
  const isOnTarget = misses.length === 0;
  return (
    <ListRow
      leading={<TextDisc text={formatWeekday(date)} tone={isOnTarget ? 'primary' : 'amber'} />}
      title={formatDayTotals(day)}
      subtitle={isOnTarget ? meals.map(({ title }) => title).join(', ') : describeMisses(misses)}
      subtitleTone={isOnTarget ? 'muted' : 'amber'}
      subtitleLines={1}
    />
  );
}

export function MealDraftCard({ week, isOutdated, isBusy, error, onDraft, onDiscard }: MealDraftCardProps) {
  if (!week) {
    return (
      <Card>
        <CardHeader
          title="Next week's meals"
          subtitle="Fitted to her targets and sent with your reply. Replaces any draft of those days."
        />
        {isOutdated && <Banner message="The targets changed, so the last draft won't be sent." />}
        <ErrorBanner error={error} />
        <Button
          label="Draft meals"
          icon="sparkles"
          variant="secondary"
          isLoading={isBusy}
          onPress={onDraft}
        />
      </Card>
    );
  }
  return (
    <Card style={{ gap: 0 }}>
      <CardHeader
        title={`Meals · ${formatDateRange(week.from, week.to)}`}
        action={{ label: 'Draft again', onPress: onDraft }}
      />
      <RowGroup variant="plain">
        {week.days.map((day) => (
          <DraftDayRow key={day.date} day={day} />
        ))}
      </RowGroup>
      <Button label="Reply without these meals" variant="text" tone="muted" onPress={onDiscard} />
    </Card>
  );
}
