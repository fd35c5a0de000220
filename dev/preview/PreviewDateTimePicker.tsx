import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '../../src/components';
import { colors, fonts, radii, spacing } from '../../src/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input. */
export function PreviewDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const formatInput = (date?: Date) => date && format(date, INPUT_FORMATS[mode]);
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={formatInput(value)}
      min={formatInput(minimumDate)}
      max={formatInput(maximumDate)}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.field,
        background: colors.field,
        color: colors.text,
        colorScheme: 'dark',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
