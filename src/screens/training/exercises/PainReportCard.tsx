import { StyleSheet } from 'react-native';

import type { PainReport, PersonalizedExercise } from '../../../api/generated';
import { AppText, Button, Card, ErrorBanner, Row, showToast, Stack } from '../../../components';
import { useResolvePainReports } from '../../../hooks/training/useMemberExercises';
import { formatRelativeDay } from '../../../utils/dates';
import { JOINT_LABELS } from '../shared/exerciseLabels';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';

interface PainReportCardProps {
  memberId: string;
  /** The member's local date. */
  today: string;
  exercise: PersonalizedExercise;
  /** The unresolved reports of `exercise`. */
  reports: PainReport[];
  onAdjust: () => void;
}

export function PainReportCard({ memberId, today, exercise, reports, onAdjust }: PainReportCardProps) {
  const resolveReports = useResolvePainReports(memberId);
  const resolveAll = () =>
    resolveReports.mutate(
      reports.map(({ id }) => id),
      { onSuccess: () => showToast('Resolved') },
    );
  return (
    <Card>
      <Row>
        <ExerciseThumbnail demonstration={exercise.demonstration} />
        <AppText variant="heading" role="heading" style={styles.flexible}>
          {exercise.name}
        </AppText>
      </Row>
      {reports.map(({ id, date, area, note }) => (
        <Stack key={id} gap={2}>
          <AppText variant="label" tone="error">
            {[area && JOINT_LABELS[area], formatRelativeDay(date, today)].filter(Boolean).join(' · ')}
          </AppText>
          {note ? <AppText>{`“${note}”`}</AppText> : null}
        </Stack>
      ))}
      <ErrorBanner error={resolveReports.error} />
      <Row>
        <Button
          label="Adjust"
          accessibilityLabel={`Adjust ${exercise.name}`}
          size="small"
          style={styles.flexible}
          onPress={onAdjust}
        />
        <Button
          label="Resolve"
          accessibilityLabel={`Resolve ${exercise.name}`}
          variant="secondary"
          size="small"
          style={styles.flexible}
          isLoading={resolveReports.isPending}
          onPress={resolveAll}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
