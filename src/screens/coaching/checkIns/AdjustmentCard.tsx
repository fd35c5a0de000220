import type { WeeklyAdjustment } from '../../../api/generated';
import { AppText, Card, CardHeader, SegmentedControl } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { formatNumber } from '../../../utils/numbers';
import { TargetCautions } from '../../nutrition/targets/TargetCautions';
import { TargetFields } from '../../nutrition/targets/TargetFields';
import type { TargetForm } from '../../nutrition/targets/targetForm';
import { describeAdjustment, describeEstimateRange } from './adjustmentText';

export type TargetDecision = 'adjust' | 'keep';

interface AdjustmentCardProps {
  adjustment: WeeklyAdjustment;
  form: TargetForm;
  decision: TargetDecision;
  onDecide: (decision: TargetDecision) => void;
}

export function AdjustmentCard({ adjustment, form, decision, onDecide }: AdjustmentCardProps) {
  const { units } = useAccount();
  const { currentTarget, estimate, proposal } = adjustment;
  // The explanation already names the minimum.
  const cautions = proposal?.cautions.filter((caution) => caution !== 'raised_to_minimum') ?? [];
  const options = [
    { value: 'adjust', label: 'New targets' },
    { value: 'keep', label: currentTarget ? `Keep ${formatNumber(currentTarget.kcal)}` : 'Not now' },
  ] as const;
  return (
    <Card>
      <CardHeader title="Adjustment" />
      <AppText>{describeAdjustment(adjustment, units)}</AppText>
      {estimate && (
        <AppText variant="caption" tone="muted">
          {describeEstimateRange(estimate.dayCount)}
        </AppText>
      )}
      <TargetCautions cautions={cautions} />
      <SegmentedControl options={options} value={decision} onChange={onDecide} />
      {decision === 'adjust' && <TargetFields form={form} />}
    </Card>
  );
}
