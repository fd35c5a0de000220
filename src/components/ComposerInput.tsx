import { StyleSheet, type TextInputProps } from 'react-native';

import { colors, layout, radii, spacing } from '../theme';
import { BareInput } from './TextField';

/** The rounded, growing input beside a send button. */
export function ComposerInput(inputProps: Omit<TextInputProps, 'style'>) {
  return <BareInput multiline style={styles.input} {...inputProps} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: layout.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
});
