import { StyleSheet, View } from 'react-native';

import { AppText, Row, Stack } from '../../components';
import { colors } from '../../theme';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;

interface Column {
  label: string;
  /** From 0 to 1. Null for a column without a value yet. */
  fraction: number | null;
  valueText: string;
}

/** A few labelled bars. `summary` replaces them for screen readers. */
export function ColumnChart({ columns, summary }: { columns: Column[]; summary: string }) {
  return (
    <Row accessible role="img" aria-label={summary} align="flex-end" gap={8}>
      {columns.map(({ label, fraction, valueText }) => (
        <Stack key={label} flex gap={4}>
          <AppText variant="small" align="center" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {valueText}
          </AppText>
          <View
            style={[
              styles.bar,
              fraction
                ? {
                    height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT),
                    opacity: 0.4 + 0.6 * fraction ** 2,
                  }
                : styles.emptyBar,
            ]}
          />
          <AppText variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 8, backgroundColor: colors.primary },
  emptyBar: { height: MIN_BAR_HEIGHT, backgroundColor: colors.border },
});
