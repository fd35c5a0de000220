import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { HabitKey } from '../../api/generated';
import { AppText, Card, Icon, IconButton, ProgressBar, Stack, type IconName } from '../../components';
import { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { useAccount } from '../../hooks/useAccount';
import { fonts, layout, spacing, type Tone } from '../../theme';
import {
  findHiddenSyncedValue,
  formatHabitAmount,
  formatHabitValue,
  HABIT_NAMES,
  type GoalHabitKey,
  type HabitDay,
} from '../../utils/habits';
import { formatVolume } from '../../utils/units';
import { HABIT_APPEARANCE, SOURCE_NAMES } from '../habits/habitAppearance';
import { addWater, getGlassMl } from '../habits/WaterQuickAdd';

interface HabitTileProps {
  habitKey: GoalHabitKey;
  date: string;
  day: HabitDay;
  goal: number;
  onPress: () => void;
}

export function HabitTile({ habitKey, date, day, goal, onPress }: HabitTileProps) {
  const { units } = useAccount();
  const { icon, tone } = HABIT_APPEARANCE[habitKey];
  const name = HABIT_NAMES[habitKey];
  const isWater = habitKey === 'water_ml';
  const valueText = day.value === null ? 'Add' : formatHabitValue(habitKey, day.value, units);
  const sourceText = day.source && day.source !== 'manual' ? ` · ${SOURCE_NAMES[day.source]}` : '';
  const hasLargerSyncedValue = findHiddenSyncedValue(habitKey, day) !== null;
  const caption =
    isWater && day.value !== null
      ? `of ${formatHabitAmount(habitKey, goal, units)}`
      : `${name.toLowerCase()}${sourceText}`;

  return (
    <View style={styles.column}>
      <Card
        onPress={onPress}
        accessibilityLabel={`${name}, ${day.value === null ? 'not logged' : valueText}${sourceText}${hasLargerSyncedValue ? ', more in Health' : ''}`}
        style={styles.tile}
      >
        <Icon name={icon} tone={tone} />
        <Stack flex gap={0}>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {valueText}
          </AppText>
          <AppText variant="small" tone="muted">
            {caption}
          </AppText>
          {hasLargerSyncedValue && (
            <AppText variant="small" tone={tone}>
              More in Health
            </AppText>
          )}
        </Stack>
        <ProgressBar progress={(day.value ?? 0) / goal} tone={tone} label={`${name} goal`} />
      </Card>
      {isWater && (
        <View style={styles.quickAdd}>
          <IconButton
            icon="add"
            label={`Add ${formatVolume(getGlassMl(units), units)} of water`}
            variant="tinted"
            tone={tone}
            size={28}
            onPress={() => addWater(date, day, getGlassMl(units), units)}
          />
        </View>
      )}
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
  habitKey,
  value,
  onPress,
}: {
  habitKey: HabitKey;
  value: number | null;
  onPress: () => void;
}) {
  const formatValue = useHabitFormat();
  const { icon, tone } = HABIT_APPEARANCE[habitKey];
  const name = HABIT_NAMES[habitKey];
  const valueText = value === null ? null : formatValue(habitKey, value);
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
