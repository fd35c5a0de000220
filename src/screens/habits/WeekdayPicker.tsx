import { StyleSheet } from 'react-native';

import { AppText, Row, Touchable } from '../../components';
import { applyOpacity, colors, layout, radii } from '../../theme';
import { WEEKDAY_OPTIONS } from '../../utils/habitDefinitions';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Selects any number of weekdays. Unlike a chip group, it fits all seven on one line. */
export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  return (
    <Row gap={4} role="group" aria-label="Days">
      {WEEKDAY_OPTIONS.map(({ value, label }) => {
        const isSelected = weekdays.includes(value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={{ left: 2, right: 2 }}
            onPress={() =>
              onChange(isSelected ? weekdays.filter((other) => other !== value) : [...weekdays, value])
            }
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              tone={isSelected ? 'primary' : 'default'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary) },
});
