import { AppText } from '../../components';
import { formatRelativeDay, formatTime } from '../../utils/dates';

/** The time of a stored report. */
export function CalculatedAt({ calculatedAt }: { calculatedAt: string }) {
  return (
    <AppText variant="caption" tone="muted">
      {`Last updated: ${formatRelativeDay(calculatedAt)} at ${formatTime(calculatedAt)}`}
    </AppText>
  );
}
