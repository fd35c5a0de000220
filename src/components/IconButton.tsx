import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, layout, tones, type Tone } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'tinted' | 'filled' | 'plain';
  tone?: Tone;
  /** The visible diameter. The touch target stays at least 44 pt. */
  size?: number;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone = variant === 'filled' ? 'primary' : 'default',
  size = layout.touchTarget,
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const variantStyle = {
    outlined: styles.outlined,
    tinted: { backgroundColor: applyOpacity(tones[tone]) },
    filled: { backgroundColor: tones[tone] },
    plain: null,
  }[variant];
  const margin = Math.min(0, (size - layout.touchTarget) / 2);

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.target, { margin }, disabled && styles.disabled]}
    >
      <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }, variantStyle]}>
        <Icon name={icon} size={Math.max(18, size * 0.46)} tone={variant === 'filled' ? 'onPrimary' : tone} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center' },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  badge: { position: 'absolute', top: -2, right: -2 },
  disabled: { opacity: layout.disabledOpacity },
});
