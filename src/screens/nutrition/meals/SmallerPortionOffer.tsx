import { StyleSheet } from 'react-native';

import type { DaySummary } from '../../../api/generated';
import { Button, Card, CardHeader, Row, showToast } from '../../../components';
import { adjustMeal } from '../../../hooks/nutrition/useCooking';
import { formatKcal, scaleMacros } from '../../../utils/macros';
import { findSmallerPortion } from './smallerPortion';

/** Renders nothing unless `day`, which must be today, is heading over its target. */
export function SmallerPortionOffer({ day }: { day: Pick<DaySummary, 'meals' | 'foodLogs' | 'target'> }) {
  const offer = findSmallerPortion(day);
  if (!offer) return null;
  const { meal, servings } = offer;

  async function acceptOffer() {
    if (await adjustMeal(meal, { reducedServings: servings }))
      showToast(`Your ${meal.slot} is a little lighter`, { onUndo: () => void adjustMeal(meal) });
  }

  return (
    <Card>
      <CardHeader
        title={`Fancy a lighter ${meal.slot}?`}
        subtitle={`A smaller plate is ${formatKcal(scaleMacros(meal, servings / meal.servings))} instead of ${formatKcal(meal)}. Either is fine, so go by your appetite.`}
      />
      <Row wrap>
        <Button
          label="Smaller plate"
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={acceptOffer}
        />
        <Button
          label="Keep it as is"
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() => void adjustMeal(meal, { reducedServings: meal.servings })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
