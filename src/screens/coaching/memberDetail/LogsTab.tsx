import type { MemberOverview } from '../../../api/generated';
import { Screen } from '../../../components';
import { TrainingLinks } from '../../training/progress/TrainingLinks';
import { WorkoutHistoryCard } from '../../training/progress/WorkoutHistoryCard';
import { FoodWeek } from './FoodWeek';
import { HabitsCard } from './HabitsCard';

export function LogsTab({ member, onRefresh }: { member: MemberOverview; onRefresh: () => unknown }) {
  return (
    <Screen onRefresh={onRefresh}>
      <FoodWeek memberId={member.id} today={member.today} />
      <HabitsCard
        memberId={member.id}
        today={member.today}
        canEdit={member.status === 'active' || member.status === 'onboarding'}
      />
      <WorkoutHistoryCard memberId={member.id} />
      <TrainingLinks memberId={member.id} />
    </Screen>
  );
}
