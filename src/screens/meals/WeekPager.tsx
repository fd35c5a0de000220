import { StyleSheet } from 'react-native';

import { AppText, IconButton, Row } from '../../components';
import { addDaysToDate, formatDateRange } from '../../utils/dates';

interface WeekPagerProps {
  from: string;
  onShift: (dayCount: number) => void;
  isLastWeek?: boolean;
}

/** Names the seven days from `from`, between buttons that move them by a week. */
export function WeekPager({ from, onShift, isLastWeek }: WeekPagerProps) {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        variant="plain"
        tone="muted"
        size={28}
        onPress={() => onShift(-7)}
      />
      <AppText variant="label" align="center" aria-live="polite" style={styles.label}>
        {formatDateRange(from, addDaysToDate(from, 6))}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        variant="plain"
        tone="muted"
        size={28}
        disabled={isLastWeek}
        onPress={() => onShift(7)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
