import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { PlanBlocker, WeeklyPlan } from '../../../api/generated';
import { Banner, ListRow, RowGroup, Screen } from '../../../components';
import { useWeeklyPlans } from '../../../hooks/coaching/useWeeklyPlans';
import { getFirstName } from '../../../utils/names';
import { MealPlanCard } from '../../nutrition/mealPlanning/MealPlanCard';
import { DraftPlansButton } from './DraftPlansButton';
import { describeBlocker, describePlan, formatNearDay } from './planLabels';

function BlockerRow({ blocker, plan }: { blocker: PlanBlocker; plan: WeeklyPlan }) {
  const navigation = useNavigation();
  const memberId = plan.member.id;

  function getNextStep(): { subtitle: string; onPress?: () => void } {
    switch (blocker.reason) {
      case 'check_in_waiting':
        return {
          subtitle: 'Reply first, since it may change her targets',
          onPress: () => navigation.navigate('CheckInReview', { memberId, checkInId: blocker.checkInId }),
        };
      case 'pregnancy_review':
      case 'no_target':
        return {
          subtitle: 'Open her plan',
          onPress: () => navigation.navigate('MemberDetail', { memberId, tab: 'plan' }),
        };
      case 'pain_report':
        return {
          subtitle: 'See her report',
          onPress: () => navigation.navigate('MemberExercises', { memberId }),
        };
      case 'no_successor':
      case 'program_in_pregnancy':
        return {
          subtitle: 'Choose her next program',
          onPress: () => navigation.navigate('MemberProgram', { memberId }),
        };
      case 'not_drafted':
      case 'start_passed':
      case 'input_changed':
        return { subtitle: 'Draft a fresh week' };
      default:
        return {
          subtitle: plan.meals ? 'Check her days below, then publish' : 'Apply her next program yourself',
        };
    }
  }

  return <ListRow icon="alert" iconTone="amber" title={describeBlocker(blocker, plan)} {...getNextStep()} />;
}

function PlanFacts({ plan }: { plan: WeeklyPlan }) {
  const navigation = useNavigation();
  const { member, blockers, meals, program, today } = plan;
  return (
    <RowGroup>
      {blockers.map((blocker) => (
        <BlockerRow key={describeBlocker(blocker, plan)} blocker={blocker} plan={plan} />
      ))}
      {meals && (
        <ListRow
          icon="cart"
          iconTone="blue"
          title={
            meals.shoppingDate < today
              ? 'She needs her grocery list now'
              : `She needs her grocery list ${formatNearDay(meals.shoppingDate, today)}`
          }
        />
      )}
      {program?.successor && (
        <ListRow
          icon="barbell"
          title={program.successor.title}
          subtitle={`Her next program, starting ${formatNearDay(program.successor.startDate, today)}`}
          onPress={() => navigation.navigate('MemberProgram', { memberId: member.id })}
        />
      )}
    </RowGroup>
  );
}

type WeeklyPlanParams = {
  memberId: string;
  displayName: string;
  /** The `coachId` of the list that opened this screen. */
  coachId?: string;
  /** The first date of the due meals. */
  from?: string;
};

/** One member's row of the list: why it is not ready, and the week's meals to review or edit. */
export function WeeklyPlanScreen({ route }: StaticScreenProps<WeeklyPlanParams>) {
  const { memberId, displayName, coachId, from } = route.params;
  const navigation = useNavigation();
  const query = useWeeklyPlans(coachId);
  const plan = query.data?.plans.find(({ member }) => member.id === memberId);
  useLayoutEffect(() => navigation.setOptions({ title: displayName }), [navigation, displayName]);

  return (
    <Screen onRefresh={query.refetch}>
      {query.data && !plan && (
        <Banner tone="primary" icon="checkmark-circle" message="Nothing more is due for her." />
      )}
      {plan?.status === 'paused' && <Banner tone="blue" icon="pause" message={describePlan(plan)} />}
      {plan && <PlanFacts plan={plan} />}
      {plan && <DraftPlansButton plans={[plan]} />}
      {from && <MealPlanCard memberId={memberId} firstName={getFirstName(displayName)} initialFrom={from} />}
    </Screen>
  );
}
