import { StyleSheet } from 'react-native';

import { Chip, Touchable } from '../../../components';
import { layout, spacing } from '../../../theme';
import { formatTimer } from '../../../utils/units';

/** A position in the video. Pressing it seeks there. */
export function MomentChip({ atSeconds, onSeek }: { atSeconds: number; onSeek: (seconds: number) => void }) {
  return (
    <Touchable
      aria-label={`Jump to ${formatTimer(atSeconds)}`}
      onPress={() => onSeek(atSeconds)}
      style={styles.target}
    >
      <Chip label={`at ${formatTimer(atSeconds)}`} tone="primary" icon="play" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, marginVertical: -spacing.sm, justifyContent: 'center' },
});
