import type { MealPlanDay, MealPlanWeek } from '../../../api/generated';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  ErrorBanner,
  ListRow,
  RowGroup,
  SwitchRow,
} from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import { DayPicture } from '../../nutrition/mealPlanning/DayPicture';
import { describeMisses, formatDayTotals } from '../../nutrition/mealPlanning/dayStatus';
import { describeGroceryImpact } from '../../nutrition/mealPlanning/draftChanges';

interface MealDraftCardProps {
  /** The draft that will be published with the reply. */
  week: MealPlanWeek | undefined;
  /** A draft exists, but it was made for other targets. */
  isOutdated: boolean;
  isBusy: boolean;
  error: unknown;
  isTargetChanged: boolean;
  replacesPlannedMeals: boolean;
  onChangeReplacing: (replacesPlannedMeals: boolean) => void;
  onDraft: () => void;
  onDiscard: () => void;
}

function DraftDayRow({ day }: { day: MealPlanDay }) {
  const { meals, misses } = day;
  const isOnTarget = misses.length === 0;
  return (
    <ListRow
      leading={<DayPicture day={day} />}
      title={formatDayTotals(day)}
      subtitle={isOnTarget ? meals.map(({ title }) => title).join('\n') : describeMisses(misses)}
      subtitleTone={isOnTarget ? 'muted' : 'amber'}
    />
  );
}

export function MealDraftCard({
  week,
  isOutdated,
  isBusy,
  error,
  isTargetChanged,
  replacesPlannedMeals,
  onChangeReplacing,
  onDraft,
  onDiscard,
}: MealDraftCardProps) {
  if (!week) {
    return (
      <Card>
        <CardHeader
          title="Next week's meals"
          subtitle="Fitted to her targets and sent with your reply. Replaces any draft of those days."
        />
        {isTargetChanged && !replacesPlannedMeals && (
          <Banner
            tone="primary"
            icon="resize"
            message="Her planned meals stay. Their portions follow the new targets."
          />
        )}
        <SwitchRow
          title="Replace her planned meals"
          subtitle="Starts tomorrow, even if she has already shopped."
          value={replacesPlannedMeals}
          onChange={onChangeReplacing}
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
      {week.draft?.groceryImpact && (
        <Banner icon="cart" message={describeGroceryImpact(week.draft.groceryImpact)} />
      )}
      <RowGroup variant="plain">
        {week.days.map((day) => (
          <DraftDayRow key={day.date} day={day} />
        ))}
      </RowGroup>
      <Button label="Reply without these meals" variant="text" tone="muted" onPress={onDiscard} />
    </Card>
  );
}
