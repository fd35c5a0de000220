import type { RetentionPoint } from '../../api/generated';
import { AppText } from '../../components';
import { ColumnChart } from './ColumnChart';

const COLUMN_COUNT = 6;

export function RetentionChart({ curve }: { curve: RetentionPoint[] }) {
  if (curve.length === 0) {
    return (
      <AppText variant="caption" tone="muted">
        This fills in at the end of your first month with paying members.
      </AppText>
    );
  }
  const columns = Array.from({ length: COLUMN_COUNT }, (_, index) => {
    const point = curve[index];
    return {
      label: String(index + 1),
      fraction: point ? point.percent / 100 : null,
      valueText: point ? `${point.percent}%` : '',
    };
  });
  const summary = curve
    .slice(0, COLUMN_COUNT)
    .map(({ percent }, index) => `month ${index + 1}: ${percent}%`)
    .join(', ');
  return <ColumnChart columns={columns} summary={`Still paying in ${summary}`} />;
}
