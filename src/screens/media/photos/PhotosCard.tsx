import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, CardFallback, CardHeader, Row, Touchable } from '../../../components';
import { useSubmissions } from '../../../hooks/media/useSubmissions';
import { useIsEnrolledMember } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { StatusChip } from '../submissions/StatusChip';
import { UploadStatus } from '../submissions/UploadStatus';
import { useOpenSubmission } from '../submissions/useOpenSubmission';
import { PhotoSetPreview } from './PhotoSetPreview';

/** A member's latest photo set, in the member and staff views. */
export function PhotosCard({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const openSubmission = useOpenSubmission();
  const canAdd = useIsEnrolledMember();
  const { query, submissions, uploads } = useSubmissions(memberId, 'progress_photo');
  const [latestSet, previousSet] = submissions ?? [];
  const addAction = {
    label: 'Add photos',
    icon: 'add',
    onPress: () => navigation.navigate('AddPhotos'),
  } as const;

  return (
    <Card>
      <CardHeader
        title={latestSet ? `Photos · ${formatShortDate(latestSet.date)}` : 'Photos'}
        action={canAdd ? addAction : undefined}
      />
      {uploads.map((entry) => (
        <UploadStatus key={entry.id} entry={entry} />
      ))}
      {!submissions && <CardFallback query={query} skeletonHeight={124} />}
      {submissions?.length === 0 && uploads.length === 0 && (
        <>
          <PhotoSetPreview />
          <AppText variant="caption" tone="muted">
            {canAdd
              ? "Photos show what the scale can't. Share them with your coach, or keep them to yourself."
              : 'No photos to show yet.'}
          </AppText>
        </>
      )}
      {latestSet && (
        <Touchable onPress={() => openSubmission(latestSet.id)} style={styles.preview}>
          <PhotoSetPreview photoSet={latestSet} />
          {latestSet.feedback.length === 0 && (
            <Row>
              <StatusChip submission={latestSet} />
            </Row>
          )}
        </Touchable>
      )}
      {previousSet && (
        <Row>
          <Button
            size="small"
            variant="secondary"
            icon="images-outline"
            label="Timeline"
            onPress={() => navigation.navigate('PhotoTimeline', { memberId })}
            style={styles.button}
          />
          <Button
            size="small"
            variant="secondary"
            icon="swap-horizontal"
            label="Compare"
            onPress={() => navigation.navigate('ComparePhotos', { memberId })}
            style={styles.button}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.md }, button: { flex: 1 } });
