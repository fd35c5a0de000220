import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';

interface StepButtonsProps {
  label: string;
  onPress: () => void;
  isLoading: boolean;
  /** Adds a Back button. */
  onBack?: () => void;
}

/** The footer of one step in a sequence. */
export function StepButtons({ onBack, ...buttonProps }: StepButtonsProps) {
  return (
    <Row>
      {onBack && <Button label="Back" variant="secondary" onPress={onBack} style={styles.back} />}
      <Button {...buttonProps} style={styles.next} />
    </Row>
  );
}

const styles = StyleSheet.create({ back: { flex: 1 }, next: { flex: 2 } });
