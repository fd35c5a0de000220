import { useLinkTo } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { PlanUpdate } from '../../api/generated';
import { Card, ListRow, type IconName } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { spacing, type Tone } from '../../theme';
import { formatDateRange, formatShortDate } from '../../utils/dates';
import { createMealsPath } from '../meals/mealsPath';

export const PLAN_UPDATES: Record<
  PlanUpdate['kind'],
  { title: string; icon: IconName; tone: Tone; createMemberPath: (planUpdate: PlanUpdate) => string }
> = {
  targets: { title: 'Targets updated', icon: 'pie-chart', tone: 'blue', createMemberPath: () => '/today' },
  meal_plan: {
    title: 'Meal plan updated',
    icon: 'restaurant',
    tone: 'primary',
    createMemberPath: createMealsPath,
  },
  program: { title: 'Workouts updated', icon: 'barbell', tone: 'violet', createMemberPath: () => '/today' },
};

export function PlanUpdateCard({ planUpdate, memberId }: { planUpdate: PlanUpdate; memberId: string }) {
  const linkTo = useLinkTo();
  const { member } = useAccount();
  const { kind, from, to } = planUpdate;
  const { title, icon, tone, createMemberPath } = PLAN_UPDATES[kind];
  const path = member ? createMemberPath(planUpdate) : `/members/${memberId}?tab=plan`;
  return (
    <Card style={[styles.card, !member && styles.staffSide]}>
      <ListRow
        title={title}
        subtitle={to ? formatDateRange(from, to) : `From ${formatShortDate(from)}`}
        icon={icon}
        iconTone={tone}
        onPress={member?.status === 'lapsed' ? undefined : () => linkTo(path)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '82%', marginBottom: spacing.sm, paddingVertical: 0, paddingHorizontal: 14 },
  staffSide: { alignSelf: 'flex-end' },
});
