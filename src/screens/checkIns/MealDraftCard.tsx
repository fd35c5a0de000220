import type { MealPlanWeek } from '../../api/generated';
import { Banner, Button, Card, CardHeader, ErrorBanner, RowGroup } from '../../components';
import { formatDateRange } from '../../utils/dates';

interface MealDraftCardProps {
  /** The draft that will be published with the reply. */
  week: MealPlanWeek | undefined;
  /** A draft exists, but it was made for other targets. */
  isOutdated: boolean;
  isDrafting: boolean;
  error: unknown;
  onDraft: () => void;
  onLeaveOut: () => void;
}

export function MealDraftCard({ week, isOutdated, isDrafting, error, onDraft, onLeaveOut }: MealDraftCardProps) {
  if (!week) {
    return (
      <Card>
        <CardHeader title="Next week's meals" subtitle="Fitted to her targets and exclusions, and sent with your reply." />
        {isOutdated && <Banner message="The targets changed, so the last draft won't be sent." />}
        <ErrorBanner error={error} />
        <Button label="Draft meals" icon="sparkles" variant="secondary" isLoading={isDrafting} onPress={onDraft} />
      </Card>
    );
  }
  return (
    <Card style={{ gap: 0 }}>
      <CardHeader title={`Meals · ${formatDateRange(week.from, week.to)}`} action={{ label: 'Draft again', onPress: onDraft }} />
      <RowGroup variant="plain">{null}</RowGroup>
      <Button label="Reply without these meals" variant="text" tone="muted" onPress={onLeaveOut} />
    </Card>
  );
}
