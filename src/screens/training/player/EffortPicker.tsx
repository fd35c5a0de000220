import { StyleSheet } from 'react-native';

import { AppText, Row, Stack, Touchable } from '../../../components';
import { colors, layout, radii } from '../../../theme';

const RATING_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

function describeEffort(rpe: number | null): string {
  if (rpe === null) return '1 is very easy, 10 is everything you had.';
  if (rpe <= 2) return 'Very easy. You could do this all day.';
  if (rpe <= 4) return 'Easy. Plenty left in the tank.';
  if (rpe <= 6) return 'Moderate. Working, but in control.';
  if (rpe <= 8) return 'Hard. Only a few reps left.';
  return 'All out. Nothing left to give.';
}

interface EffortPickerProps {
  rpe: number | null;
  /** Receives null when the selected rating is pressed again. */
  onChange: (rpe: number | null) => void;
}

export function EffortPicker({ rpe, onChange }: EffortPickerProps) {
  return (
    <>
      <Stack role="radiogroup" aria-label="Effort" gap={8}>
        {RATING_ROWS.map((ratings, rowIndex) => (
          <Row key={rowIndex} gap={8}>
            {ratings.map((rating) => (
              <Touchable
                key={rating}
                role="radio"
                aria-label={`${rating} out of 10`}
                aria-checked={rating === rpe}
                onPress={() => onChange(rating === rpe ? null : rating)}
                style={[styles.rating, rating === rpe && styles.selected]}
              >
                <AppText variant="heading" tone={rating === rpe ? 'onPrimary' : 'default'}>
                  {rating}
                </AppText>
              </Touchable>
            ))}
          </Row>
        ))}
      </Stack>
      <AppText variant="caption" tone="muted" align="center" aria-live="polite">
        {describeEffort(rpe)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rating: {
    flex: 1,
    minHeight: layout.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.primary },
});
