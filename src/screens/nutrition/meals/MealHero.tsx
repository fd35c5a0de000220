import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText, Chip, MacroChips, RecipePicture, Row, Stack } from '../../../components';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { colors } from '../../../theme';
import { formatKcal } from '../../../utils/macros';
import { formatNumber } from '../../../utils/numbers';
import { formatSlotAndTime } from '../shared/batchLabels';

const PICTURE_SIZE = 220;
const GLOW_SIZE = 250;

export function MealHero({ meal }: { meal: DayMeal }) {
  return <DishHero dish={meal} overline={formatSlotAndTime(meal)} />;
}

interface DishHeroProps {
  dish: Pick<DayMeal, 'title' | 'pictureId' | 'proteinG' | 'carbsG' | 'fatG' | 'fiberG'>;
  overline: string;
}

/** The dish on a warm glow, above its title and the macros of one plate. */
export function DishHero({ dish, overline }: DishHeroProps) {
  return (
    <Stack gap="xs">
      <View style={styles.picture}>
        <Svg aria-hidden width={GLOW_SIZE} height={GLOW_SIZE} viewBox="-1 -1 2 2" style={styles.glow}>
          <Defs>
            <RadialGradient id="mealGlow">
              <Stop offset={0.5} stopColor={colors.amber} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.amber} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={1} fill="url(#mealGlow)" />
        </Svg>
        <RecipePicture pictureId={dish.pictureId} size={PICTURE_SIZE} />
      </View>
      <AppText variant="overline" tone="amber">
        {overline}
      </AppText>
      <AppText variant="display" role="heading">
        {dish.title}
      </AppText>
      <Row gap="md" wrap>
        <AppText variant="bodyStrong">{formatKcal(dish)}</AppText>
        <Row gap="xs" wrap>
          <MacroChips {...dish} />
          {typeof dish.fiberG === 'number' && <Chip label={`Fiber ${formatNumber(dish.fiberG)}`} />}
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute' },
});
