import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A figure above its label. Tiles share the width of a `<Row align="stretch">` equally. */
export function StatTile({ value, label, tone, onPress }: StatTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <AppText variant="title" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="small" tone="muted" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
