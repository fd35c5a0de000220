import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, layout } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 28;
const SPRING = { duration: 300, dampingRatio: 0.6 };

/** The display-only circle of a `Tick`. */
export function TickMark({ isChecked }: { isChecked: boolean }) {
  const fillStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? 1 : 0,
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, SPRING) }],
  }));
  return (
    <View style={styles.circle}>
      <View style={styles.outline} />
      <Animated.View style={[styles.circle, styles.fill, fillStyle]}>
        <Icon name="checkmark" size={18} tone="onPrimary" />
      </Animated.View>
    </View>
  );
}

interface TickProps {
  /** The accessibility label. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Tick({ label, isChecked, onChange, disabled }: TickProps) {
  function toggleChecked() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={toggleChecked}
      style={[styles.target, disabled && styles.disabled]}
    >
      <TickMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    margin: (DIAMETER - layout.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  outline: {
    position: 'absolute',
    inset: 1,
    borderRadius: DIAMETER / 2,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  fill: { borderRadius: DIAMETER / 2, backgroundColor: colors.primary },
  disabled: { opacity: layout.disabledOpacity },
});
