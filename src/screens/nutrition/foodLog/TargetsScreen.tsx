import { useState } from 'react';

import type { MacroTarget } from '../../../api/generated';
import {
  AppText,
  Banner,
  Button,
  Card,
  CardHeader,
  EmptyState,
  QueryView,
  Row,
  Screen,
  SkeletonCards,
  StatTile,
} from '../../../components';
import { useCurrentMacroTarget, useMacroTargets } from '../../../hooks/nutrition/useMacroTargets';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { macroTones } from '../../../theme';
import { formatDateWithYear } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { FormulaSources } from '../targets/FormulaSources';
import { TargetHistoryCard } from '../targets/TargetHistoryCard';
import { TargetsSheet } from '../targets/TargetsSheet';

export function TargetsScreen() {
  const { id: memberId } = useAccount();
  const isEditable = useIsEnrolledMember();
  const query = useCurrentMacroTarget(memberId);
  const historyQuery = useMacroTargets(memberId);
  const [isEditing, setIsEditing] = useState(false);
  const target = query.data?.target ?? null;
  const editButton = (
    <Button label="Set my own targets" variant="secondary" onPress={() => setIsEditing(true)} />
  );

  return (
    <Screen
      onRefresh={() => Promise.all([query.refetch(), historyQuery.refetch()])}
      footer={isEditable && query.data && editButton}
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[120, 76, 200]} />}>
        {() =>
          target ? (
            <CurrentTarget target={target} isOwn={target.setBy === memberId} />
          ) : (
            <EmptyState icon="flag" title="No targets yet" message="Your coach sets them from your intake." />
          )
        }
      </QueryView>
      <TargetHistoryCard memberId={memberId} />
      <FormulaSources />
      <TargetsSheet
        memberId={memberId}
        target={target}
        pregnancyMinimumKcal={query.data?.pregnancyMinimumKcal ?? null}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Screen>
  );
}

function CurrentTarget({ target, isOwn }: { target: MacroTarget; isOwn: boolean }) {
  const origin = target.isRaisedForPregnancy ? 'Raised' : `Set by ${isOwn ? 'you' : 'your coach'}`;
  return (
    <>
      {target.isRaisedForPregnancy && (
        <Banner
          tone="violet"
          icon="heart"
          title="Raised to maintenance."
          message="You told us you're pregnant or breastfeeding, and this isn't the time for a calorie deficit. Any planned meals grew to match."
        />
      )}
      <Card>
        <CardHeader title="Every day" subtitle={`${origin} on ${formatDateWithYear(target.effectiveFrom)}`} />
        <AppText variant="display" tone="primary">{`${formatNumber(target.kcal)} kcal`}</AppText>
      </Card>
      <Row align="stretch">
        <StatTile value={`${target.proteinG} g`} label="protein" tone={macroTones.protein} />
        <StatTile value={`${target.carbsG} g`} label="carbs" tone={macroTones.carbs} />
        <StatTile value={`${target.fatG} g`} label="fat" tone={macroTones.fat} />
      </Row>
    </>
  );
}
