import { StyleSheet } from 'react-native';

import { formatNumber, roundNumber } from '../utils/numbers';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface StepperProps {
  /** Names the value in the accessibility labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({ label, value, onChange, min, max, step = 1, formatValue }: StepperProps) {
  const changeBy = (delta: number) => onChange(Math.min(max, Math.max(min, roundNumber(value + delta, 4))));
  return (
    <Row gap="md">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        variant="tinted"
        size={36}
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {formatValue ? formatValue(value) : formatNumber(value, 2)}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        variant="tinted"
        size={36}
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32, fontVariant: ['tabular-nums'] } });
