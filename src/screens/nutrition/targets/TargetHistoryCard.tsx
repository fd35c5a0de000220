import { useState } from 'react';

import type { MacroTarget } from '../../../api/generated';
import { Button, Card, CardHeader, Chip, ListRow, RowGroup } from '../../../components';
import { useMacroTargets } from '../../../hooks/nutrition/useMacroTargets';
import { useAccount } from '../../../hooks/useAccount';
import { formatDateWithYear } from '../../../utils/dates';
import { formatMacros } from '../../../utils/macros';
import { formatNumber, formatSignedNumber } from '../../../utils/numbers';

const COLLAPSED_ROW_COUNT = 3;

function TargetRow({
  target,
  previous,
  isOwn,
}: {
  target: MacroTarget;
  previous?: MacroTarget;
  isOwn: boolean;
}) {
  const date = formatDateWithYear(target.effectiveFrom);
  const ownNote = useAccount().role === 'member' ? ' · Set by you' : ' · Set by her';
  const raiseNote = target.isRaisedForPregnancy ? ' · Raised to maintenance' : '';
  return (
    <ListRow
      title={`${formatNumber(target.kcal)} kcal`}
      subtitle={`${formatMacros(target)}\n${date}${isOwn ? ownNote : raiseNote}`}
      trailing={
        previous &&
        previous.kcal !== target.kcal && (
          <Chip label={`${formatSignedNumber(target.kcal - previous.kcal)} kcal`} />
        )
      }
    />
  );
}

/** Renders nothing unless the history has more than one target. */
export function TargetHistoryCard({ memberId }: { memberId: string }) {
  const {
    data: targets = [],
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
  } = useMacroTargets(memberId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (targets.length < 2) return null;

  // A row shows its change from the previous target, so the oldest loaded one waits for the next page.
  const completeTargets = hasNextPage ? targets.slice(0, -1) : targets;
  const visibleTargets = isExpanded ? completeTargets : targets.slice(0, COLLAPSED_ROW_COUNT);
  const expandLabel = hasNextPage ? 'Show earlier targets' : `Show all ${targets.length}`;
  return (
    <Card style={{ gap: 0 }}>
      <CardHeader title="Target history" />
      <RowGroup variant="plain">
        {visibleTargets.map((target, index) => (
          <TargetRow
            key={target.id}
            target={target}
            previous={targets[index + 1]}
            isOwn={target.setBy === memberId}
          />
        ))}
      </RowGroup>
      {visibleTargets.length < targets.length && (
        <Button
          variant="text"
          label={isFetchNextPageError ? "Couldn't load more. Try again" : expandLabel}
          isLoading={isFetchingNextPage}
          onPress={() => (isExpanded ? void fetchNextPage() : setIsExpanded(true))}
        />
      )}
    </Card>
  );
}
