import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, layout, macroTones, radii, spacing, tones, type Tone } from '../theme';
import { formatNumber } from '../utils/numbers';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export function getOptionLabel<Value>(options: readonly Option<Value>[], value: Value): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

/** A display-only tag. */
export function Chip({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <View style={[styles.chip, { backgroundColor: applyOpacity(tones[tone]) }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function MacroChips({ proteinG, carbsG, fatG }: { proteinG: number; carbsG: number; fatG: number }) {
  const [protein, carbs, fat] = [proteinG, carbsG, fatG].map((grams) => formatNumber(grams));
  return (
    <Row gap="xs" wrap accessible aria-label={`${protein} g protein, ${carbs} g carbs, ${fat} g fat`}>
      <Chip label={`P ${protein}`} tone={macroTones.protein} />
      <Chip label={`C ${carbs}`} tone={macroTones.carbs} />
      <Chip label={`F ${fat}`} tone={macroTones.fat} />
    </Row>
  );
}

interface SelectableChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

function SelectableChip({ label, icon, isSelected, onPress, role }: SelectableChipProps) {
  const tone = isSelected ? 'primary' : 'default';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.selectable, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipListProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

function ChipList<Value extends string | number | null>({
  label,
  options,
  isScrollable,
  role,
  selectedValues,
  onPress,
}: ChipListProps<Value> & {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress: (value: Value) => void;
}) {
  const chips = (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.list, !isScrollable && styles.wrapped]}
    >
      {options.map((option) => (
        <SelectableChip
          key={String(option.value)}
          role={role}
          label={option.label}
          icon={option.icon}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

/** Selects one option. */
export function ChipGroup<Value extends string | number | null>({
  value,
  onChange,
  ...listProps
}: ChipListProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }) {
  return <ChipList {...listProps} role="radio" selectedValues={[value]} onPress={onChange} />;
}

/** Selects any number of options. */
export function MultiChipGroup<Value extends string | number>({
  values,
  onChange,
  ...listProps
}: ChipListProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }) {
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return <ChipList {...listProps} role="checkbox" selectedValues={values} onPress={toggleValue} />;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  target: { minHeight: layout.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  selectable: {
    minHeight: 36,
    minWidth: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary) },
  list: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { paddingHorizontal: spacing.gutter },
});
