import type { StaticScreenProps } from '@react-navigation/native';

import { Card, EmptyState, QueryView, Screen, SkeletonCards } from '../../../components';
import { useCheckIn } from '../../../hooks/coaching/useCheckIns';
import { useMarkTargetRead } from '../../../hooks/notifications/useMarkTargetRead';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import { createMealsTarget } from '../../../utils/mealsTarget';
import { getFirstName } from '../../../utils/names';
import { CycleWeekCard } from '../../cycle/CycleWeekCard';
import { AnswersCard } from './AnswersCard';
import { ReplyCard } from './ReplyCard';
import { WeekFiguresCard } from './WeekFiguresCard';

export function CheckInDetailScreen({ route }: StaticScreenProps<{ checkInId: string }>) {
  const openTarget = useOpenTarget();
  const { id: memberId, member } = useAccount();
  const isEnrolled = useIsEnrolledMember();
  const query = useCheckIn(memberId, route.params.checkInId);
  useMarkTargetRead({ kind: 'check_in', checkInId: route.params.checkInId }, query.data?.repliedAt ?? null);
  const coachName = member?.coach ? getFirstName(member.coach.displayName) : 'Your coach';
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[140, 180, 180]} />}>
        {(checkIn) => (
          <>
            {checkIn.repliedAt ? (
              <ReplyCard
                checkIn={checkIn}
                onOpenMeals={isEnrolled ? (range) => openTarget(createMealsTarget(range)) : undefined}
              />
            ) : (
              <Card>
                <EmptyState
                  icon="paper-plane"
                  title="Check-in sent"
                  message={`${coachName} will look at your week. We'll let you know when she replies.`}
                />
              </Card>
            )}
            <AnswersCard title="Your answers" checkIn={checkIn} />
            <WeekFiguresCard title="Your week" date={checkIn.date} figures={checkIn.figures} />
            <CycleWeekCard cycle={checkIn.cycle} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
