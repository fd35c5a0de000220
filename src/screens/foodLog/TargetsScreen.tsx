import { useState } from 'react';

import type { MacroTarget } from '../../api/generated';
import {
  AppText,
  Button,
  Card,
  CardHeader,
  EmptyState,
  QueryView,
  Row,
  Screen,
  SkeletonCards,
  StatTile,
} from '../../components';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import { useMacroTargets } from '../../hooks/useMacroTargets';
import { macroTones } from '../../theme';
import { formatDateWithYear } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { TargetHistoryCard } from '../targets/TargetHistoryCard';
import { TargetsSheet } from '../targets/TargetsSheet';

export function TargetsScreen() {
  const { id: memberId } = useAccount();
  const isEditable = useIsEnrolledMember();
  const query = useMacroTargets(memberId);
  const [isEditing, setIsEditing] = useState(false);
  const target = query.data?.[0] ?? null;
  const editButton = (
    <Button label="Set my own targets" variant="secondary" onPress={() => setIsEditing(true)} />
  );

  return (
    <Screen onRefresh={query.refetch} footer={isEditable && query.data && editButton}>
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
      <TargetsSheet
        memberId={memberId}
        target={target}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Screen>
  );
}

function CurrentTarget({ target, isOwn }: { target: MacroTarget; isOwn: boolean }) {
  return (
    <>
      <Card>
        <CardHeader
          title="Every day"
          subtitle={`Set by ${isOwn ? 'you' : 'your coach'} on ${formatDateWithYear(target.effectiveFrom)}`}
        />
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
