import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { Tone } from '../theme';
import { AppText } from './AppText';
import { ChipGroup, MultiChipGroup, type Option } from './Chip';
import { ChoiceCard } from './ChoiceCard';
import { DateField, TimeField, type DateFieldProps } from './DateTimeFields';
import { IconButton } from './IconButton';
import { SwitchRow, type SwitchRowProps } from './ListRow';
import { useRevealedErrorRef } from './SheetBody';
import { Stack } from './Stack';
import { FieldMessage, TextField, type TextFieldProps } from './TextField';

/** Binds a component with `Props` to one field of a react-hook-form form. */
type BoundProps<Values extends FieldValues, Output, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: BoundProps<Values, Output, TextFieldProps>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>({
  isNewPassword,
  ...fieldProps
}: BoundProps<Values, Output, TextFieldProps> & { isNewPassword?: boolean }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          variant="plain"
          tone="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}

/** Holds the typed text. Parse it with `createNumberSchema` or `createQuantitySchema`. */
export function FormNumberField<Values extends FieldValues, Output>({
  isInteger,
  ...fieldProps
}: BoundProps<Values, Output, TextFieldProps> & { isInteger?: boolean }) {
  return (
    <FormTextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={12}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

export interface Choice<Value> extends Option<Value> {
  description?: string;
  iconTone?: Tone;
}

/** Selects one option from cards. `label` is the accessibility label of the group. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: BoundProps<Values, Output, { label: string; options: readonly Choice<string | number>[] }>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ value, label: title, ...cardProps }) => (
        <ChoiceCard
          key={value}
          {...cardProps}
          title={title}
          isSelected={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
      <FieldMessage error={fieldState.error?.message} />
    </Stack>
  );
}

interface ChipsFieldProps {
  label: string;
  options: readonly Option<string | number>[];
  /** Makes the field's value an array. */
  isMultiple?: boolean;
}

export function FormChipsField<Values extends FieldValues, Output>({
  control,
  name,
  isMultiple,
  ...groupProps
}: BoundProps<Values, Output, ChipsFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledField label={groupProps.label} error={fieldState.error?.message}>
      {isMultiple ? (
        <MultiChipGroup {...groupProps} values={field.value} onChange={field.onChange} />
      ) : (
        <ChipGroup {...groupProps} value={field.value} onChange={field.onChange} />
      )}
    </LabeledField>
  );
}

/** A visible label and an error around a control that has neither. In a sheet, an error scrolls it into view. */
export function LabeledField({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}) {
  const fieldRef = useRevealedErrorRef(error);
  return (
    <View ref={fieldRef} style={{ gap: 4 }}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} />
    </View>
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BoundProps<Values, Output, SwitchRowProps>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<Values, Output, DateFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundProps<Values, Output, { label: string }>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
