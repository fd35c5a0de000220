import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import { AppText, FieldMessage, Row, Stack, Touchable } from '../../../components';
import { colors, layout, radii } from '../../../theme';
import type { RatingScale } from './ratingScales';

interface RatingFieldProps {
  scale: RatingScale;
  value: number | undefined;
  error?: string;
  onChange: (value: number) => void;
}

export function RatingField({ scale: { title, labels }, value, error, onChange }: RatingFieldProps) {
  function selectRating(rating: number) {
    void selectionAsync();
    onChange(rating);
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone={value ? 'primary' : 'muted'}>
          {value ? labels[value - 1] : `${labels[0]} to ${labels[4].toLowerCase()}`}
        </AppText>
      </Row>
      <Row role="radiogroup" aria-label={title} gap="xs">
        {labels.map((label, index) => {
          const rating = index + 1;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={`${title} ${rating}, ${label}`}
              aria-checked={rating === value}
              onPress={() => selectRating(rating)}
              style={[styles.option, rating === value && styles.selectedOption]}
            >
              <AppText variant="bodyStrong" tone={rating === value ? 'onPrimary' : 'default'}>
                {rating}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { backgroundColor: colors.primary },
});
