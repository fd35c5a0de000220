import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { colors } from '../theme';
import type { DateTimePickerProps } from './DesignSystemContext';

/** A dialog on Android, and an inline calendar or time wheel on iOS. */
export function NativeDateTimePicker({ label, onChange, onClose, ...pickerProps }: DateTimePickerProps) {
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onDismiss={onClose}
        onValueChange={(_event, date) => {
          onClose();
          onChange(date);
        }}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
