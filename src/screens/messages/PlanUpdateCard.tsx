import { StyleSheet } from 'react-native';

import type { PlanUpdate } from '../../api/generated';
import { Card, ListRow, type IconName } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { spacing, type Tone } from '../../theme';
import { formatDateRange, formatShortDate } from '../../utils/dates';
import { createMealsTarget } from '../../utils/mealsTarget';
import type { Target } from '../../utils/targets';

export const PLAN_UPDATES: Record<
  PlanUpdate['kind'],
  { title: string; icon: IconName; tone: Tone; createMemberTarget: (planUpdate: PlanUpdate) => Target }
> = {
  targets: {
    title: 'Targets updated',
    icon: 'pie-chart',
    tone: 'blue',
    createMemberTarget: () => ({ kind: 'today' }),
  },
  meal_plan: {
    title: 'Meal plan updated',
    icon: 'restaurant',
    tone: 'primary',
    createMemberTarget: createMealsTarget,
  },
  program: {
    title: 'Workouts updated',
    icon: 'barbell',
    tone: 'violet',
    createMemberTarget: () => ({ kind: 'today' }),
  },
};

export function PlanUpdateCard({ planUpdate, memberId }: { planUpdate: PlanUpdate; memberId: string }) {
  const openTarget = useOpenTarget();
  const { member } = useAccount();
  const { kind, from, to } = planUpdate;
  const { title, icon, tone, createMemberTarget } = PLAN_UPDATES[kind];
  const target: Target = member ? createMemberTarget(planUpdate) : { kind: 'member_plan', memberId };
  return (
    <Card style={[styles.card, !member && styles.staffSide]}>
      <ListRow
        title={title}
        subtitle={to ? formatDateRange(from, to) : `From ${formatShortDate(from)}`}
        icon={icon}
        iconTone={tone}
        onPress={member?.status === 'lapsed' ? undefined : () => openTarget(target)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '82%', marginBottom: spacing.sm, paddingVertical: 0, paddingHorizontal: 14 },
  staffSide: { alignSelf: 'flex-end' },
});
