import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import type { DaySummary } from '../../../api/generated';
import {
  AppText,
  Chip,
  EmptyState,
  ListRow,
  QueryView,
  RecipePicture,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonCards,
} from '../../../components';
import { useWeekSummaries } from '../../../hooks/nutrition/useCooking';
import { listDayMeals, type DayMeal } from '../../../hooks/nutrition/useMeals';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { countPortions, findBatch, isCookingSession } from '../../../utils/batches';
import { formatRelativeDay } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { describeBatch, formatSlotAndTime } from '../shared/batchLabels';

export function CookingWeekScreen() {
  const navigation = useNavigation();
  const query = useWeekSummaries(useLocalToday());
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[96, 96, 96, 96]} />}>
        {(days) => <CookingSessions days={days} />}
      </QueryView>
      <RowGroup>
        <ListRow
          icon="people"
          iconTone="amber"
          title="How you cook"
          subtitle="People, time and shopping day"
          onPress={() => navigation.navigate('CookingPreferences')}
        />
      </RowGroup>
    </Screen>
  );
}

function CookingSessions({ days }: { days: DaySummary[] }) {
  const cookingDays = days
    .map((day) => ({ date: day.date, meals: listDayMeals(day).filter(isCookingSession) }))
    .filter(({ meals }) => meals.length > 0);
  if (cookingDays.length === 0) {
    return (
      <EmptyState
        icon="flame"
        tone="muted"
        title="No big cooking ahead"
        message="Batches and meals over 15 minutes will show here."
      />
    );
  }
  return (
    <>
      <AppText tone="muted">These take some cooking. The rest of your meals are quick, or leftovers.</AppText>
      {cookingDays.map(({ date, meals }) => (
        <Fragment key={date}>
          <SectionHeader title={formatRelativeDay(date)} />
          <RowGroup>
            {meals.map((meal) => (
              <SessionRow key={meal.slot} meal={meal} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

function SessionRow({ meal }: { meal: DayMeal }) {
  const navigation = useNavigation();
  const today = useLocalToday();
  const batch = findBatch(meal);
  const portionCount = countPortions(batch);
  const summary = `${formatSlotAndTime(meal)} · ${formatCount(portionCount, 'portion')}`;
  return (
    <ListRow
      title={meal.title}
      subtitle={portionCount > 1 ? `${summary}\n${describeBatch(batch, today)}` : summary}
      leading={<RecipePicture pictureId={meal.pictureId} size={56} />}
      trailing={meal.isEaten ? <Chip label="Done" tone="primary" /> : undefined}
      onPress={() => navigation.navigate('MealDetail', { date: meal.date, slot: meal.slot })}
    />
  );
}
