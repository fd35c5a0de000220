import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, ListRow, MacroChips, Row, Tick } from '../../../components';
import { setMealEaten, type DayMeal } from '../../../hooks/nutrition/useMeals';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { spacing } from '../../../theme';
import { formatMealSummary, SLOT_STYLES } from '../shared/mealLabels';

/** The width of a row's icon disc and the gap after it. */
const TEXT_INDENT = 40 + spacing.md;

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

export function MealCard({ meal, onSwap }: { meal: DayMeal; onSwap: () => void }) {
  const navigation = useNavigation();
  const today = useLocalToday();
  const { date, slot } = meal;
  const { label, icon, tone } = SLOT_STYLES[slot];

  return (
    <Card style={styles.card}>
      <ListRow
        title={meal.title}
        subtitle={formatMealSummary(meal)}
        icon={icon}
        iconTone={tone}
        onPress={() => navigation.navigate('MealDetail', { date, slot })}
        control={
          date <= today ? (
            <Tick
              label={`${label} eaten`}
              isChecked={meal.isEaten}
              onChange={(isEaten) => void setMealEaten(meal, isEaten)}
            />
          ) : undefined
        }
      />
      <Row justify="space-between" wrap style={styles.footer}>
        <MacroChips {...meal} />
        {date >= today && !meal.isEaten && (
          <Button
            label="Swap"
            accessibilityLabel={`Swap ${slot}`}
            icon="swap-horizontal"
            variant="text"
            style={styles.swap}
            onPress={onSwap}
          />
        )}
      </Row>
      {meal.isFlagged && (
        <View style={styles.warning}>
          <FlaggedMealBanner isPast={date < today} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4, paddingBottom: 4 },
  footer: { marginLeft: TEXT_INDENT, marginBottom: spacing.md },
  warning: { marginBottom: spacing.md },
  swap: { marginLeft: 'auto', marginVertical: -spacing.md },
});
