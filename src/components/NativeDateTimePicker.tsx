import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '../theme';
import type { DateTimePickerProps } from './DesignSystemContext';

/** Opens once per mount. The library's component resets the dialog to `value` whenever a callback changes. */
function AndroidDialog({ mode, value, minimumDate, maximumDate, onChange, onClose }: DateTimePickerProps) {
  const closeDialog = useEffectEvent((selectedDate?: Date) => {
    onClose();
    if (selectedDate) onChange(selectedDate);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss: () => closeDialog(),
      onValueChange: (_event, date) => closeDialog(date),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker({ label, mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosInlinePicker;
