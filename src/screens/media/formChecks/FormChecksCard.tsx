import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, CardFallback, CardHeader, RowGroup, Stack } from '../../../components';
import { useSubmissions } from '../../../hooks/media/useSubmissions';
import { useIsEnrolledMember } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { UploadStatus } from '../submissions/UploadStatus';
import { FormCheckRow } from './FormCheckRow';

const VISIBLE_ROW_COUNT = 3;

/** A member's latest form checks, in the member and staff views. */
export function FormChecksCard({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const canSend = useIsEnrolledMember();
  const { query, submissions, uploads } = useSubmissions(memberId, 'form_check');
  const addAction = {
    label: 'New check',
    icon: 'add',
    onPress: () => navigation.navigate('FormCheck'),
  } as const;

  return (
    <Card>
      <CardHeader title="Form checks" action={canSend ? addAction : undefined} />
      {uploads.map((entry) => (
        <UploadStatus key={entry.id} entry={entry} />
      ))}
      {!submissions && <CardFallback query={query} skeletonHeight={52} />}
      {submissions?.length === 0 && uploads.length === 0 && (
        <AppText variant="caption" tone="muted">
          {canSend
            ? 'Film a few reps, and your coach will tell you what to keep and what to change.'
            : 'No form checks yet.'}
        </AppText>
      )}
      {submissions && submissions.length > 0 && (
        <Stack gap={0} style={styles.rows}>
          <RowGroup variant="plain">
            {submissions.slice(0, VISIBLE_ROW_COUNT).map((submission) => (
              <FormCheckRow key={submission.id} submission={submission} />
            ))}
          </RowGroup>
          {submissions.length > VISIBLE_ROW_COUNT && (
            <Button
              variant="text"
              label="All form checks"
              onPress={() => navigation.navigate('FormChecks', { memberId })}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
