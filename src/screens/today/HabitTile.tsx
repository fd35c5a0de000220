import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, ProgressBar, Stack, type IconName } from '../../components';
import { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { useAccount } from '../../hooks/useAccount';
import { fonts, layout, spacing, type Tone } from '../../theme';
import { findDailyGoal, type Habit } from '../../utils/habitDefinitions';
import { formatHabitAmount, formatHabitValue, type HabitDay } from '../../utils/habits';
import type { UnitSystem } from '../../utils/units';
import { getHabitAppearance, SOURCE_NAMES } from '../habits/habitAppearance';
import { HabitQuickLog } from '../habits/HabitQuickLog';

function getTileTexts({ kind, name }: Habit, value: number | null, goal: number, units: UnitSystem) {
  if (kind === 'yes_no') return { valueText: value === 1 ? 'Done' : 'To do', caption: name };
  if (kind === 'count') return { valueText: `${value ?? 0} of ${goal}`, caption: name };
  if (value === null) return { valueText: 'Add', caption: name.toLowerCase() };
  return {
    valueText: formatHabitValue(kind, value, units),
    caption: kind === 'water_ml' ? `of ${formatHabitAmount(kind, goal, units)}` : name.toLowerCase(),
  };
}

interface HabitTileProps {
  habit: Habit;
  date: string;
  day: HabitDay;
  onPress: () => void;
}

/** A cell of a wrapping row, which holds up to three. */
export function HabitTile({ habit, date, day, onPress }: HabitTileProps) {
  const { units } = useAccount();
  const { kind, name } = habit;
  const { icon, tone } = getHabitAppearance(habit);
  const goal = findDailyGoal(habit, date) ?? 1;
  const { valueText, caption } = getTileTexts(habit, day.value, goal, units);
  const sourceText = day.source && day.source !== 'manual' ? ` · ${SOURCE_NAMES[day.source]}` : '';

  return (
    <View style={styles.cell}>
      <Card
        onPress={onPress}
        accessibilityLabel={`${name}, ${day.value === null ? 'not logged' : valueText}${sourceText}`}
        style={styles.tile}
      >
        <Icon name={icon} tone={tone} />
        <Stack flex gap={0}>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {valueText}
          </AppText>
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {kind === 'water_ml' ? caption : `${caption}${sourceText}`}
          </AppText>
        </Stack>
        <ProgressBar progress={(day.value ?? 0) / goal} tone={tone} label={`${name} goal`} />
      </Card>
      <View style={styles.quickAdd}>
        <HabitQuickLog habit={habit} date={date} day={day} />
      </View>
    </View>
  );
}

interface CompactTileProps {
  icon: IconName;
  tone: Tone;
  text: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function CompactTile({ icon, tone, text, ...cardProps }: CompactTileProps) {
  return (
    <Card {...cardProps} style={[styles.column, styles.compactTile]}>
      <Icon name={icon} tone={tone} size={17} />
      <AppText variant="captionStrong" style={styles.compactText}>
        {text}
      </AppText>
    </Card>
  );
}

export function CompactHabitTile({
  habit,
  value,
  onPress,
}: {
  habit: Habit;
  value: number | null;
  onPress: () => void;
}) {
  const formatValue = useHabitFormat();
  const { icon, tone } = getHabitAppearance(habit);
  const { kind, name } = habit;
  const valueText = value === null ? null : formatValue(kind, value);
  return (
    <CompactTile
      icon={icon}
      tone={tone}
      text={valueText ?? name}
      accessibilityLabel={`${name}, ${valueText ?? 'not logged'}`}
      onPress={onPress}
    />
  );
}

export function AllHabitsTile() {
  const navigation = useNavigation();
  return (
    <CompactTile
      icon="stats-chart"
      tone="muted"
      text="Habits"
      accessibilityLabel="All habits"
      onPress={() => navigation.navigate('Habits')}
    />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0 },
  cell: { flexGrow: 1, flexBasis: '30%', minWidth: 0 },
  tile: { flexGrow: 1, gap: 8, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  value: { fontFamily: fonts.bold },
  quickAdd: { position: 'absolute', top: 8, right: 8 },
  compactTile: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  compactText: { flexShrink: 1 },
});
