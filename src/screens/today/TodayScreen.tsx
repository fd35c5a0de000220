import { AppText, QueryView, Screen } from '../../components';
import { usePrefetchWeek, useTodaySummary } from '../../hooks/useDays';
import { formatLongDate } from '../../utils/dates';

export function TodayScreen() {
  const query = useTodaySummary();
  usePrefetchWeek(query.dataUpdatedAt);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>{({ day }) => <AppText>{formatLongDate(day.date)}</AppText>}</QueryView>
    </Screen>
  );
}
