import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { MealPlanDay, MealPlanMeal, MealPlanWeek, MealSlot } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  CardHeader,
  Chip,
  DayStrip,
  ListRow,
  QueryView,
  RecipePicture,
  RowGroup,
  Screen,
  SkeletonCards,
} from '../../../components';
import { useMealPlanWeek } from '../../../hooks/nutrition/useMealPlanning';
import { MEAL_SLOTS } from '../../../hooks/nutrition/useMeals';
import { formatRelativeDay, listDates } from '../../../utils/dates';
import { formatKcal, formatMacros } from '../../../utils/macros';
import { getBatchLabel } from '../shared/batchLabels';
import { formatServings, SLOT_STYLES } from '../shared/mealLabels';
import { CopyDaySheet } from './CopyDaySheet';
import { describeMealProblem, describeMisses, getDayStatus, getMealStatus } from './dayStatus';
import { DraftMealSheet } from './DraftMealSheet';
import { PublishButton } from './PublishButton';
import { TargetComparison } from './TargetComparison';

type Params = { memberId: string; firstName: string; from: string; date: string };

export function MealPlanDayScreen({ route }: StaticScreenProps<Params>) {
  const { memberId, firstName, from } = route.params;
  const [date, setDate] = useState(route.params.date);
  const query = useMealPlanWeek(memberId, from);
  const week = query.data;
  const draftDates = week?.days.filter((day) => day.hasDraft).map((day) => day.date);

  return (
    <Screen
      header={
        <DayStrip
          dates={listDates(from, 7)}
          value={date}
          today={week?.today}
          markedDates={draftDates}
          onChange={setDate}
        />
      }
      footer={
        week?.draft && (
          <PublishButton memberId={memberId} firstName={firstName} week={week} draft={week.draft} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[140, 320]} />}>
        {(data) =>
          data.days
            .filter((day) => day.date === date)
            .map((day) => <DayEditor key={date} memberId={memberId} week={data} day={day} />)
        }
      </QueryView>
    </Screen>
  );
}

function DayEditor({ memberId, week, day }: { memberId: string; week: MealPlanWeek; day: MealPlanDay }) {
  const navigation = useNavigation();
  const [editedMeal, setEditedMeal] = useState<MealPlanMeal | null>(null);
  const [openSheet, setOpenSheet] = useState<'meal' | 'copy' | null>(null);
  const isEditable = day.date >= week.today;
  const status = getDayStatus(day, week.today);
  const closeSheet = () => setOpenSheet(null);
  const chooseRecipe = (slot: MealSlot) =>
    navigation.navigate('MealOptions', { memberId, from: week.from, date: day.date, slot });

  function editMeal(meal: MealPlanMeal) {
    setEditedMeal(meal);
    setOpenSheet('meal');
  }

  function renderSlot(slot: MealSlot) {
    const { icon } = SLOT_STYLES[slot];
    const meal = day.meals.find((other) => other.slot === slot);
    if (!meal) {
      return isEditable ? (
        <ListRow
          key={slot}
          title={`Add ${slot}`}
          titleTone="primary"
          icon="add"
          onPress={() => chooseRecipe(slot)}
        />
      ) : (
        <ListRow key={slot} title={`No ${slot} planned`} titleTone="muted" icon={icon} iconTone="muted" />
      );
    }
    const problem = describeMealProblem(meal);
    const mealStatus = getMealStatus(meal);
    const lines = [
      `${SLOT_STYLES[slot].label} · ${formatServings(meal.servings)}`,
      problem ?? `${formatKcal(meal)} · ${formatMacros(meal)}`,
      getBatchLabel(meal)?.label,
    ];
    return (
      <ListRow
        key={slot}
        title={meal.title}
        subtitle={lines.filter(Boolean).join('\n')}
        subtitleTone={problem ? 'error' : 'muted'}
        leading={<RecipePicture pictureId={meal.pictureId} size={56} />}
        trailing={mealStatus ? <Chip {...mealStatus} /> : undefined}
        onPress={isEditable && !meal.isEaten ? () => editMeal(meal) : undefined}
      />
    );
  }

  return (
    <>
      <Card>
        <CardHeader
          title={formatRelativeDay(day.date, week.today)}
          trailing={status && <Chip {...status} />}
        />
        <TargetComparison macros={day.totals} target={day.target} />
        {day.misses.length > 0 && (
          <AppText variant="caption" tone="amber">
            {describeMisses(day.misses)}
          </AppText>
        )}
      </Card>
      <RowGroup>{MEAL_SLOTS.map(renderSlot)}</RowGroup>
      {isEditable && day.meals.length > 0 && (
        <Button
          label="Copy to other days"
          icon="copy-outline"
          variant="secondary"
          size="small"
          onPress={() => setOpenSheet('copy')}
        />
      )}
      {editedMeal && (
        <DraftMealSheet
          memberId={memberId}
          from={week.from}
          day={day}
          meal={editedMeal}
          isVisible={openSheet === 'meal'}
          onClose={closeSheet}
          onChangeRecipe={() => chooseRecipe(editedMeal.slot)}
        />
      )}
      <CopyDaySheet
        memberId={memberId}
        week={week}
        date={day.date}
        isVisible={openSheet === 'copy'}
        onClose={closeSheet}
      />
    </>
  );
}
