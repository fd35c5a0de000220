import { StyleSheet, View } from 'react-native';

import type { Insights } from '../../api/generated';
import {
  AppText,
  Card,
  CardHeader,
  EmptyState,
  Icon,
  Row,
  RowGroup,
  SectionHeader,
  Stack,
  Touchable,
} from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { applyOpacity, colors, spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { formatMonth } from './formats';
import { ReportScreen } from './ReportScreen';
import { RetentionChart } from './RetentionChart';
import { useOpenMembers } from './useOpenMembers';

const CELLS_PER_LINE = 6;

const METHOD = [
  'A member joins in the month of her first payment, in your time zone. That is her month 1.',
  'Each figure is the share who were paid up when that month ended. Someone who leaves and comes back counts again.',
  'The chart combines the last 12 months of joiners. Each bar counts only those who have been here that long.',
  'Trials, complimentary access, test purchases and deleted accounts are left out.',
];

function JoinMonthRow({ month, memberCount, currentCount, points }: Insights['retention']['groups'][number]) {
  const { openMembers } = useOpenMembers();
  const title = formatMonth(month);
  const caption = `${formatNumber(memberCount)} joined · ${formatNumber(currentCount)} paid up now`;
  const pointTexts = points.map(({ percent }, index) => `month ${index + 1}: ${percent}%`);
  return (
    <Touchable
      aria-label={[title, caption, ...pointTexts].join(', ')}
      onPress={() => openMembers({ group: 'joined', month }, title, `Paid for the first time in ${title}.`)}
      style={styles.row}
    >
      <Row>
        <Stack flex gap={1}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        </Stack>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      {points.length > 0 && (
        <Row wrap gap={0} style={styles.cells}>
          {points.map(({ percent }, index) => (
            <View key={index} style={styles.cellFrame}>
              <View
                style={[
                  styles.cell,
                  { backgroundColor: applyOpacity(colors.primary, 0.07 + 0.4 * (percent / 100) ** 2) },
                ]}
              >
                <AppText variant="smallStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                  {percent}%
                </AppText>
              </View>
            </View>
          ))}
        </Row>
      )}
    </Touchable>
  );
}

export function RetentionReportScreen() {
  const query = useInsights();
  return (
    <ReportScreen query={query} report="retention" method={METHOD}>
      {({ retention: { curve, groups } }) =>
        groups.length === 0 ? (
          <EmptyState
            icon="heart"
            title="No one has joined yet"
            message="This starts with the next new member's first payment."
          />
        ) : (
          <>
            <Card>
              <CardHeader title="Everyone" subtitle="Share still paying, by month since joining" />
              <RetentionChart curve={curve} />
            </Card>
            <SectionHeader title="By month of joining" />
            <RowGroup>
              {groups.map((group) => (
                <JoinMonthRow key={group.month} {...group} />
              ))}
            </RowGroup>
          </>
        )
      }
    </ReportScreen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  cells: { marginHorizontal: -2 },
  cellFrame: { width: `${Math.floor(1000 / CELLS_PER_LINE) / 10}%`, padding: 2 },
  cell: { paddingVertical: spacing.xs, borderRadius: 6 },
});
