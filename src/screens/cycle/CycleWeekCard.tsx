import type { CycleSummary } from '../../api/generated';
import { AppText, Card, CardHeader, Chip, Row } from '../../components';
import { useAccount, useIsWeightHidden } from '../../hooks/useAccount';
import { formatDateList } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { describeWeightPattern, SYMPTOM_LABELS } from './cycleText';

/** The shared log of a check-in's week. Renders nothing when the log is not shared. */
export function CycleWeekCard({ cycle }: { cycle: CycleSummary | null }) {
  const { role, units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  if (!cycle) return null;
  const isOwn = role === 'member';
  const periodDates = cycle.days.filter(({ isPeriod }) => isPeriod).map(({ date }) => date);
  const loggedSymptoms = cycle.days.flatMap(({ symptoms }) => symptoms);
  return (
    <Card>
      <CardHeader
        title="Cycle and symptoms"
        subtitle={isOwn ? 'Shared with your coach' : 'She shares this with you'}
      />
      {cycle.days.length === 0 && <AppText tone="muted">Nothing logged that week.</AppText>}
      {periodDates.length > 0 && <AppText>{`Period on ${formatDateList(periodDates)}`}</AppText>}
      {loggedSymptoms.length > 0 && (
        <Row gap="xs" wrap>
          {[...new Set(loggedSymptoms)].map((symptom) => {
            const dayCount = loggedSymptoms.filter((other) => other === symptom).length;
            return (
              <Chip
                key={symptom}
                label={`${SYMPTOM_LABELS[symptom]} · ${formatCount(dayCount, 'day')}`}
                tone="violet"
              />
            );
          })}
        </Row>
      )}
      {cycle.weightPattern && !isWeightHidden && (
        <AppText variant="caption" tone="muted">
          {describeWeightPattern(cycle.weightPattern, { units, isOwn })}
        </AppText>
      )}
    </Card>
  );
}
