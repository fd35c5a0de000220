import { StyleSheet, View } from 'react-native';

import { colors, layout, radii } from '../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

/** With more options than this, each segment's width follows its label. */
const MAX_EQUAL_WIDTH_COUNT = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > MAX_EQUAL_WIDTH_COUNT && styles.proportional,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'default' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </AppText>
            <CountBadge count={option.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 2,
    borderRadius: 9,
  },
  proportional: { flexBasis: 'auto' },
  selected: { backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
});
