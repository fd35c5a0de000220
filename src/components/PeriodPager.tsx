import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface PeriodPagerProps {
  title: string;
  /** Names the period in the labels "Previous …" and "Next …". */
  periodName: 'week' | 'month';
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodPager({
  title,
  periodName,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: PeriodPagerProps) {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={`Previous ${periodName}`}
        variant="plain"
        tone="muted"
        size={28}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText variant="label" align="center" aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={`Next ${periodName}`}
        variant="plain"
        tone="muted"
        size={28}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
