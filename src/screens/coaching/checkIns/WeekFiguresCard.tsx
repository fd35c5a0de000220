import { StyleSheet } from 'react-native';

import type { WeekFigures } from '../../../api/generated';
import { AppText, Card, CardHeader, Row, Stack } from '../../../components';
import { useAccount, useIsWeightHidden } from '../../../hooks/useAccount';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { formatDuration, formatWeightChange } from '../../../utils/units';

interface WeekFiguresCardProps {
  title: string;
  /** The date of the check-in. The figures cover the 7 days before it. */
  date: string;
  figures: WeekFigures;
}

/** `3 days trained · 0 of 3 planned sessions`. */
function describeTraining({ trainedDayCount, completedItemCount, dueItemCount }: WeekFigures): string {
  return [
    trainedDayCount && `${formatCount(trainedDayCount, 'day')} trained`,
    dueItemCount && `${completedItemCount} of ${formatCount(dueItemCount, 'planned session')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function WeekFiguresCard({ title, date, figures }: WeekFiguresCardProps) {
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  const cells = [
    { label: 'adherence', value: figures.adherencePercent, format: (percent: number) => `${percent}%` },
    { label: 'kcal a day', value: figures.meanKcal, format: formatNumber },
    {
      label: 'protein a day',
      value: figures.meanProteinG,
      format: (grams: number) => `${formatNumber(grams)} g`,
    },
    {
      label: 'weekly change',
      value: figures.weeklyRateKg,
      format: (kg: number) => formatWeightChange(kg, units),
      isHidden: isWeightHidden,
    },
    { label: 'steps a day', value: figures.meanSteps, format: formatNumber },
    { label: 'sleep a night', value: figures.meanSleepMin, format: formatDuration },
  ].filter(({ isHidden }) => !isHidden);
  const range = formatDateRange(addDaysToDate(date, -7), addDaysToDate(date, -1));
  const training = describeTraining(figures);
  return (
    <Card>
      <CardHeader title={title} subtitle={training ? `${range}\n${training}` : range} />
      <Row align="flex-start" wrap>
        {cells.map(({ label, value, format }) => (
          <Stack key={label} accessible gap={0} style={styles.cell}>
            <AppText
              variant="heading"
              tone={value === null ? 'muted' : 'default'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value === null ? '—' : format(value)}
            </AppText>
            <AppText variant="small" tone="muted">
              {label}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '30%' } });
