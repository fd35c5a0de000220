import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, BareInput, FieldMessage, fieldStyles, Row, Stack } from '../../../components';
import { fonts, macroTones, spacing, type Tone } from '../../../theme';
import { findBalancingChange, type TargetField, type TargetForm } from './targetForm';

const TWO_COLUMN_FONT_SCALE = 1.2;

interface FieldDefinition {
  name: TargetField;
  label: string;
  accessibilityLabel: string;
  tone: Tone;
}

const FIELDS: FieldDefinition[] = [
  { name: 'kcal', label: 'kcal', accessibilityLabel: 'Calories', tone: 'muted' },
  { name: 'proteinG', label: 'Protein', accessibilityLabel: 'Protein', tone: macroTones.protein },
  { name: 'carbsG', label: 'Carbs', accessibilityLabel: 'Carbs', tone: macroTones.carbs },
  { name: 'fatG', label: 'Fat', accessibilityLabel: 'Fat', tone: macroTones.fat },
];

function TargetInput({
  form,
  name,
  label,
  accessibilityLabel,
  tone,
}: FieldDefinition & { form: TargetForm }) {
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController({ control: form.control, name });

  function changeText(text: string) {
    onChange(text);
    const change = findBalancingChange(form.getValues(), name);
    if (change) form.setValue(...change, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  return (
    <View
      style={[
        fieldStyles.frame,
        styles.frame,
        fontScale >= TWO_COLUMN_FONT_SCALE && styles.wideFrame,
        isFocused && fieldStyles.focused,
        fieldState.invalid && fieldStyles.invalid,
      ]}
    >
      <AppText aria-hidden variant="small" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <BareInput
        ref={ref}
        aria-label={accessibilityLabel}
        value={value}
        placeholder="—"
        inputMode="numeric"
        maxLength={8}
        selectTextOnFocus
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { paddingTop: 12 + 16 * fontScale }]}
      />
      {name !== 'kcal' && (
        <AppText aria-hidden variant="caption" tone="muted" style={styles.unit}>
          g
        </AppText>
      )}
    </View>
  );
}

/** Calories and macros side by side. Editing one rebalances another, so that kcal matches the macros. */
export function TargetFields({ form }: { form: TargetForm }) {
  const { errors } = useFormState({ control: form.control });
  return (
    <Stack gap="xs">
      <Row gap="xs" align="stretch" wrap>
        {FIELDS.map((field) => (
          <TargetInput key={field.name} form={form} {...field} />
        ))}
      </Row>
      {FIELDS.map(({ name, accessibilityLabel }) => (
        <FieldMessage key={name} error={errors[name] && `${accessibilityLabel}: ${errors[name].message}`} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexBasis: '20%' },
  wideFrame: { flexBasis: '40%' },
  label: { position: 'absolute', top: 9, left: spacing.sm, pointerEvents: 'none' },
  input: {
    flex: 1,
    width: 0,
    minHeight: 58,
    paddingLeft: spacing.sm,
    paddingBottom: spacing.sm,
    fontFamily: fonts.bold,
  },
  unit: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
});
