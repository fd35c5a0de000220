import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Banner,
  Card,
  Chip,
  Icon,
  IconDisc,
  RecipePicture,
  Row,
  Stack,
  Tick,
  Touchable,
} from '../../../components';
import { setMealEaten, type DayMeal } from '../../../hooks/nutrition/useMeals';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { spacing } from '../../../theme';
import { formatSlotAndTime, getBatchLabel } from '../shared/batchLabels';
import { DROPPED_STYLES, formatKcalAndProtein, SLOT_STYLES } from '../shared/mealLabels';
import { describeDroppedMeal } from './mealStatus';

const PICTURE_SIZE = 80;

export function FlaggedMealBanner({ isPast }: { isPast: boolean }) {
  return isPast ? (
    <Banner message="This has something you now avoid." />
  ) : (
    <Banner
      tone="error"
      message="This has something you avoid. Swap it, or ask your coach for another meal."
    />
  );
}

function MealText({ overline, title, subtitle }: { overline: string; title: string; subtitle: string }) {
  return (
    <Stack gap={1}>
      <AppText variant="small" tone="muted">
        {overline}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" tone="muted">
        {subtitle}
      </AppText>
    </Stack>
  );
}

function MealSummary({ meal }: { meal: DayMeal }) {
  if (meal.status !== 'planned') {
    const { label, icon, tone } = DROPPED_STYLES[meal.status];
    return (
      <>
        <View style={styles.disc}>
          <IconDisc name={icon} tone={tone} size={PICTURE_SIZE - spacing.lg} />
        </View>
        <Stack flex>
          <MealText
            overline={SLOT_STYLES[meal.slot].label}
            title={label}
            subtitle={describeDroppedMeal(meal)}
          />
        </Stack>
      </>
    );
  }
  const batchLabel = getBatchLabel(meal);
  return (
    <>
      <RecipePicture pictureId={meal.pictureId} size={PICTURE_SIZE} />
      <Stack flex gap="xs" align="flex-start">
        <MealText
          overline={formatSlotAndTime(meal)}
          title={meal.title}
          subtitle={formatKcalAndProtein(meal)}
        />
        {batchLabel && <Chip {...batchLabel} />}
      </Stack>
    </>
  );
}

export function MealCard({ meal }: { meal: DayMeal }) {
  const navigation = useNavigation();
  const today = useLocalToday();
  const { date, slot } = meal;
  const isPlanned = meal.status === 'planned';
  const hasTick = isPlanned && date <= today;

  return (
    <Card style={styles.card}>
      <Row>
        <Touchable onPress={() => navigation.navigate('MealDetail', { date, slot })} style={styles.summary}>
          <MealSummary meal={meal} />
          {!hasTick && <Icon name="chevron-forward" size={18} tone="muted" />}
        </Touchable>
        {hasTick && (
          <Tick
            label={`${SLOT_STYLES[slot].label} eaten`}
            isChecked={meal.isEaten}
            onChange={(isEaten) => void setMealEaten(meal, isEaten)}
          />
        )}
      </Row>
      {isPlanned && meal.isFlagged && <FlaggedMealBanner isPast={date < today} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.sm, paddingLeft: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disc: { width: PICTURE_SIZE, height: PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
