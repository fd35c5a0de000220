import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { applyOpacity, colors, fonts, gradients, layout, radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_TONES = { primary: 'onPrimary', secondary: 'default', danger: 'error', text: 'primary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Overrides the label color of the variant. */
  tone?: Tone;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Disambiguates a `label` that repeats on one screen, such as "Swap". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  tone = LABEL_TONES[variant],
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  // A translucent gradient loses its contrast, so a disabled primary button is drawn as a secondary one.
  const isNeutral = disabled && variant === 'primary';
  const labelTone = isNeutral ? 'default' : tone;
  const isCompact = size === 'small' || variant === 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.base,
        isCompact && styles.compact,
        styles[isNeutral ? 'secondary' : variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isNeutral && (
        <LinearGradient
          colors={gradients.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {isLoading && <ActivityIndicator size={16} color={tones[tone]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 19} tone={labelTone} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        tone={labelTone}
        align="center"
        style={[styles.label, variant !== 'text' && styles.boldLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: applyOpacity(colors.error) },
  text: { minWidth: layout.touchTarget, paddingHorizontal: 0 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.button },
  label: { flexShrink: 1 },
  boldLabel: { fontFamily: fonts.bold },
  disabled: { opacity: layout.disabledOpacity },
});
