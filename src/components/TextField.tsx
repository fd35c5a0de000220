import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, layout, radii, spacing } from '../theme';
import { LIMITS } from '../utils/limits';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { RevealInSheetContext } from './SheetBody';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame or a label. It works both on a screen and in a sheet. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const Input = (
    use(RevealInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<BareInputProps>;
  return (
    <Input
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

/** The error of a field, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useVoiceOverAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      variant="caption"
      tone={error ? 'error' : 'muted'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
    >
      {error ?? hint}
    </AppText>
  );
}

export interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // The input fills the frame so that all of it is a touch target; this padding clears the label.
  const [labelHeight, setLabelHeight] = useState(16);
  const valueOffset = { paddingTop: labelHeight + spacing.md };

  return (
    <View style={[styles.field, style]}>
      <View style={[fieldStyles.frame, isFocused && fieldStyles.focused, error ? fieldStyles.invalid : null]}>
        <AppText
          aria-hidden
          variant="small"
          tone="muted"
          numberOfLines={1}
          onLayout={(event) => setLabelHeight(event.nativeEvent.layout.height || labelHeight)}
          style={styles.label}
        >
          {label}
        </AppText>
        <BareInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framedInput, valueOffset, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="label" tone="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

interface SearchFieldProps extends Omit<BareInputProps, 'onChange' | 'style'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <View style={[fieldStyles.frame, styles.search]}>
      <Icon name="search" size={18} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.MAX_SEARCH_LENGTH}
        style={styles.searchInput}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          tone="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  field: { gap: spacing.xs },
  label: { position: 'absolute', top: 9, left: spacing.md, right: spacing.xs, pointerEvents: 'none' },
  framedInput: { flex: 1, minHeight: 58, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  multilineInput: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  suffix: {
    alignSelf: 'flex-end',
    marginLeft: -spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  search: { gap: spacing.sm, paddingLeft: 14 },
  searchInput: { flex: 1, minHeight: layout.touchTarget + 2 },
});
