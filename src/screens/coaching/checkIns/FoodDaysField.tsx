import { StyleSheet } from 'react-native';

import type { CheckInForm } from '../../../api/generated';
import { AppText, Icon, Row, Touchable } from '../../../components';
import { applyOpacity, colors, radii, spacing } from '../../../theme';
import { formatLongDate, formatWeekday } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';

interface FoodDaysFieldProps {
  days: CheckInForm['foodDays'];
  values: string[];
  onChange: (dates: string[]) => void;
}

export function FoodDaysField({ days, values, onChange }: FoodDaysFieldProps) {
  return (
    <Row role="group" aria-label="Fully logged days" gap="xs" wrap>
      {days.map(({ date, kcal }) => {
        const isChecked = values.includes(date);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={`${formatLongDate(date)}, ${formatNumber(kcal)} kcal`}
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? values.filter((other) => other !== date) : [...values, date])}
            style={[styles.day, isChecked && styles.checkedDay]}
          >
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isChecked ? 'primary' : 'muted'}
            />
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {formatWeekday(date)} {Number(date.slice(-2))}
            </AppText>
            <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
              {formatNumber(kcal)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '23.2%',
    alignItems: 'center',
    gap: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  checkedDay: {
    borderColor: applyOpacity(colors.primary, 0.5),
    backgroundColor: applyOpacity(colors.primary),
  },
});
