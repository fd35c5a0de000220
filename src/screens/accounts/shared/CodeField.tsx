import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { z } from 'zod';

import { AppText, BareInput, FieldMessage, fieldStyles, Row, Stack, TextField } from '../../../components';
import { LIMITS } from '../../../utils/limits';

export const LONG_CODE_INPUT_PROPS = {
  placeholder: 'XXXXX-XXXXX',
  maxLength: LIMITS.MAX_TYPED_CODE_LENGTH,
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
} as const;

export function createCodeSchema(isLong: boolean) {
  return isLong
    ? z.string().trim().min(LIMITS.LONG_CODE_LENGTH, 'Enter all ten characters.')
    : z.string().length(LIMITS.SHORT_CODE_LENGTH, 'Enter all six digits.');
}

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** `isLong` asks for the email's long code, which the server requires after too many wrong six-digit ones. */
export function CodeField({ isLong, onChange, ...fieldProps }: CodeFieldProps & { isLong: boolean }) {
  if (!isLong) return <DigitBoxes {...fieldProps} onChange={onChange} />;
  return <TextField {...LONG_CODE_INPUT_PROPS} {...fieldProps} label="Long code" onChangeText={onChange} />;
}

/** Six digit boxes under one transparent input, so that paste and one-time-code autofill work. */
function DigitBoxes({ value, onChange, error, ref }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, LIMITS.SHORT_CODE_LENGTH - 1) : -1;

  return (
    <Stack gap="xs">
      <View>
        <Row gap={8} aria-hidden>
          {Array.from({ length: LIMITS.SHORT_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.frame,
                styles.box,
                index === activeIndex && fieldStyles.focused,
                error ? fieldStyles.invalid : null,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <BareInput
          ref={ref}
          aria-label="Six-digit code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, LIMITS.SHORT_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, height: 58, justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
