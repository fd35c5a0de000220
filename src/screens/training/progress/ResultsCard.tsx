import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Results } from '../../../api/generated';
import { AppText, Card, CardFallback, Icon, ProgressBar, Row, Stack, Touchable } from '../../../components';
import { useMeasurements, useResults } from '../../../hooks/training/useResults';
import { useAccount, useIsEnrolledMember, useIsWeightHidden } from '../../../hooks/useAccount';
import { gradients, layout, radii, spacing } from '../../../theme';
import { formatLengthChange, SITES, summarizeSite } from '../../../utils/measurements';
import { formatNumber, formatSignedNumber } from '../../../utils/numbers';
import { formatWeight, formatWeightChange } from '../../../utils/units';
import { GoalSheet } from './GoalSheet';
import { formatElapsedPeriod, formatProjection } from './resultsText';

interface ResultsCardProps {
  memberId: string;
  /** Shown in place of the weight change when the member hides weight. */
  workoutDayCount?: number;
}

/** "Since you started", in the member and staff views. */
export function ResultsCard({ memberId, workoutDayCount = 0 }: ResultsCardProps) {
  const { role, units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  const query = useResults(memberId);
  const { measurements } = useMeasurements(memberId);
  const results = query.data;
  if (results === null) return null;
  if (!results) {
    return (
      <Card>
        <CardFallback query={query} skeletonHeight={120} />
      </Card>
    );
  }

  const { weightChangeKg, strength } = results;
  const { site = 'waist', changeCm = null } =
    SITES.map((key) => summarizeSite(measurements, key)).find((summary) => summary.changeCm !== null) ?? {};
  const figures = [
    isWeightHidden
      ? {
          label: workoutDayCount === 1 ? 'day trained' : 'days trained',
          text: workoutDayCount > 0 ? formatNumber(workoutDayCount) : null,
        }
      : {
          label: 'trend weight',
          text: weightChangeKg === null ? null : formatWeightChange(weightChangeKg, units),
        },
    { label: site, text: changeCm === null ? null : formatLengthChange(changeCm, units) },
    { label: 'strength', text: strength && `${formatSignedNumber(strength.changePercent)}%` },
  ].filter(({ text }) => text);
  const title = role === 'member' ? 'Since you started' : 'Since she started';

  return (
    <LinearGradient
      colors={gradients.coverGreen}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <AppText variant="overline" role="heading">
        {[title, formatElapsedPeriod(results)].filter(Boolean).join(' · ')}
      </AppText>
      {figures.length > 0 ? (
        <Row align="flex-start" justify="space-between" wrap>
          {figures.map(({ label, text }) => (
            <Stack key={label} accessible aria-label={`${label}: ${text}`} gap={0}>
              <AppText variant="display">{text}</AppText>
              <AppText variant="caption">{label}</AppText>
            </Stack>
          ))}
        </Row>
      ) : (
        <AppText>Changes show here as the logs add up.</AppText>
      )}
      {!isWeightHidden && <GoalSection results={results} />}
    </LinearGradient>
  );
}

function GoalSection({ results }: { results: Results }) {
  const canEdit = useIsEnrolledMember();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!canEdit) return results.goal && <GoalSummary results={results} />;
  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.goal}>
        <GoalSummary results={results} isEditable />
      </Touchable>
      <GoalSheet results={results} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

function GoalSummary({ results: { goal, endDate }, isEditable }: { results: Results; isEditable?: boolean }) {
  const { units } = useAccount();
  const chevron = isEditable && <Icon name="chevron-forward" size={16} />;
  if (!goal || goal.status === 'paused') {
    return (
      <Row justify="space-between">
        <AppText variant="label">{goal ? 'Goal weight paused' : 'Set a goal weight, if you like'}</AppText>
        {chevron}
      </Row>
    );
  }
  const outlook =
    goal.status === 'reached'
      ? 'Reached'
      : goal.projectedDate && formatProjection(goal.projectedDate, endDate);
  return (
    <Stack gap="xs">
      <Row justify="space-between" wrap>
        <AppText>Goal {formatWeight(goal.goalKg, units)}</AppText>
        <Row gap={2}>
          {outlook && <AppText variant="bodyStrong">{outlook}</AppText>}
          {chevron}
        </Row>
      </Row>
      <ProgressBar
        progress={goal.status === 'reached' ? 1 : goal.progress}
        tone="default"
        height={6}
        label="Goal weight"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  goal: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
