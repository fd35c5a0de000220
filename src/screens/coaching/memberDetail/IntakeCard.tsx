import { StyleSheet } from 'react-native';

import type { Intake, MemberOverview } from '../../../api/generated';
import {
  AppText,
  Card,
  CardHeader,
  Chip,
  EmptyState,
  getOptionLabel,
  Row,
  RowGroup,
  Stack,
} from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { formatDateWithYear } from '../../../utils/dates';
import { formatHeight, formatWeight } from '../../../utils/units';
import { EXCLUSION_OPTIONS } from '../../exclusionOptions';
import { DislikeMatches } from '../../onboarding/DislikeMatches';
import { describeIntakeFields, GOAL_OPTIONS } from '../../onboarding/intakeOptions';
import { LIFE_STAGE_OPTIONS } from '../../onboarding/lifeStageOptions';

export function MissingIntakeState() {
  return (
    <EmptyState
      icon="document-text"
      tone="muted"
      title="No intake yet"
      message="Her answers appear here once she sends them."
    />
  );
}

export function IntakeCard({ member: { intake, email, coach } }: { member: MemberOverview }) {
  const { id: staffId, units } = useAccount();
  if (!intake) {
    return (
      <Card>
        <MissingIntakeState />
      </Card>
    );
  }
  const otherCoachName = coach?.id === staffId ? undefined : coach?.displayName;
  const answers = Object.entries({
    Email: email,
    Coach: otherCoachName,
    ...describeIntakeFields(intake, units),
  }).filter(([, answer]) => answer);
  return (
    <Card style={styles.card}>
      <CardHeader title="Intake" subtitle={`Sent ${formatDateWithYear(intake.submittedAt)}`} />
      <RowGroup variant="plain">
        {answers.map(([label, answer]) => (
          <Row key={label} gap="lg" align="flex-start" style={styles.row}>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText variant="label" align="right" selectable style={styles.answer}>
              {answer}
            </AppText>
          </Row>
        ))}
        {intake.dislikedIngredients.length > 0 && (
          <Stack style={styles.row}>
            <AppText variant="caption" tone="muted">
              What her dislikes leave out
            </AppText>
            <DislikeMatches entries={intake.dislikedIngredients} />
          </Stack>
        )}
      </RowGroup>
    </Card>
  );
}

/** A summary of the intake answers that affect the plan. */
export function IntakeChips({ intake, weightKg }: { intake: Intake; weightKg: number | null }) {
  const { units } = useAccount();
  const weight = formatWeight(weightKg ?? intake.startWeightKg, units);
  return (
    <Row gap="xs" wrap>
      <Chip label={getOptionLabel(GOAL_OPTIONS, intake.goal)} tone="primary" />
      <Chip label={`${intake.ageYears} y · ${formatHeight(intake.heightCm, units)} · ${weight}`} />
      {intake.lifeStage && (
        <Chip label={getOptionLabel(LIFE_STAGE_OPTIONS, intake.lifeStage)} tone="violet" />
      )}
      {intake.exclusions.map((tag) => (
        <Chip
          key={tag}
          label={`No ${getOptionLabel(EXCLUSION_OPTIONS, tag).toLowerCase().replace(/^all /, '')}`}
          tone="error"
        />
      ))}
      {intake.injuries ? <Chip label={intake.injuries} icon="bandage" tone="amber" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.sm },
  answer: { flex: 1 },
});
