import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import {
  formatDateWithYear,
  formatTimeOfDay,
  formatWeekday,
  parseTimeOfDay,
  toLocalDate,
  toTimeOfDay,
} from '../utils/dates';
import { toInstant } from '../utils/timeZone';
import { AppText } from './AppText';
import { useDesignSystem, type DateTimePickerProps } from './DesignSystemContext';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { FieldMessage, fieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface PickerFieldProps extends Omit<DateTimePickerProps, 'onClose'> {
  displayValue: string;
  error?: string;
}

function PickerField({ displayValue, error, ...pickerProps }: PickerFieldProps) {
  const { DateTimePicker } = useDesignSystem();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Stack gap="xs">
      <Touchable
        aria-label={`${pickerProps.label}, ${displayValue}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[
          fieldStyles.frame,
          styles.frame,
          isOpen && fieldStyles.focused,
          error ? fieldStyles.invalid : null,
        ]}
      >
        <Stack flex gap={2}>
          <AppText variant="small" tone="muted">
            {pickerProps.label}
          </AppText>
          <AppText>{displayValue}</AppText>
        </Stack>
        <Icon name={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="muted" />
      </Touchable>
      {isOpen && <DateTimePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
      <FieldMessage error={error} />
    </Stack>
  );
}

interface TimeFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export interface DateFieldProps extends TimeFieldProps {
  minimumDate?: string;
  maximumDate?: string;
}

/** Edits a local date (`YYYY-MM-DD`). The iOS picker opens inline, so the field needs the full width. */
export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }: DateFieldProps) {
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      value={toInstant(value)}
      displayValue={`${formatWeekday(value)}, ${formatDateWithYear(value)}`}
      minimumDate={minimumDate ? toInstant(minimumDate) : undefined}
      maximumDate={maximumDate ? toInstant(maximumDate) : undefined}
      onChange={(date) => onChange(toLocalDate(date))}
    />
  );
}

/** Edits a time of day (`HH:mm`). The iOS picker opens inline, so the field needs the full width. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      value={parseTimeOfDay(value)}
      displayValue={formatTimeOfDay(value)}
      onChange={(date) => onChange(toTimeOfDay(date))}
    />
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: spacing.md, paddingVertical: 9 } });
