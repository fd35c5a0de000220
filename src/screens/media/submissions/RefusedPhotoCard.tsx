import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaSubmission, RefusedPhoto } from '../../../api/generated';
import { getErrorMessage, MESSAGES_BY_CODE } from '../../../api/problemMessages';
import {
  ActionSheet,
  AppText,
  Banner,
  Button,
  Card,
  IconDisc,
  ProgressBar,
  Row,
  Stack,
} from '../../../components';
import { useMediaPicker } from '../../../hooks/media/useMediaPicker';
import { useReplacePhoto } from '../../../hooks/media/useSubmissions';
import { useIsEnrolledMember } from '../../../hooks/useAccount';
import type { PickSource } from '../../../services/mediaPicker';
import { POSE_LABELS } from './submissionText';

interface RefusedPhotoCardProps {
  photoSet: MediaSubmission;
  photo: RefusedPhoto;
  onLeaveOut: () => void;
}

/** A photo that the server refused: its pose and the cause, with Replace and Leave out. */
export function RefusedPhotoCard({ photoSet, photo, onLeaveOut }: RefusedPhotoCardProps) {
  const canUpload = useIsEnrolledMember();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [rejection, setRejection] = useState<string | null>(null);
  const { pickFile } = useMediaPicker('progress_photo', setRejection);
  const { isUploading, progress, error, start } = useReplacePhoto(photoSet, photo);
  const title = `${POSE_LABELS[photo.pose]} photo`;
  const errorMessage = rejection ?? (error && getErrorMessage(error));

  async function replacePhoto(source: PickSource): Promise<void> {
    setRejection(null);
    const file = await pickFile(source);
    if (file) start(file.uri);
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc
          name={isUploading ? 'cloud-upload' : 'alert-circle'}
          tone={isUploading ? 'blue' : 'amber'}
        />
        <Stack flex gap={1}>
          <AppText variant="bodyStrong">{isUploading ? title : `${title} wasn't added`}</AppText>
          {!errorMessage && (
            <AppText variant="caption" tone="muted">
              {isUploading ? `Uploading ${Math.round(progress * 100)}%` : MESSAGES_BY_CODE[photo.refusalCode]}
            </AppText>
          )}
        </Stack>
      </Row>
      {errorMessage && <Banner tone="error" title="Not replaced." message={errorMessage} />}
      {isUploading ? (
        <ProgressBar label={`${title} upload`} tone="blue" progress={progress} />
      ) : (
        <Row>
          <Button
            size="small"
            variant="secondary"
            label="Leave out"
            accessibilityLabel={`Leave out ${photo.pose} photo`}
            onPress={onLeaveOut}
            style={styles.button}
          />
          {canUpload && (
            <Button
              size="small"
              variant="secondary"
              icon="camera-outline"
              label="Replace"
              accessibilityLabel={`Replace ${photo.pose} photo`}
              onPress={() => setIsMenuVisible(true)}
              style={styles.button}
            />
          )}
        </Row>
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={title}
        actions={[
          { label: 'Take a photo', icon: 'camera', onPress: () => replacePhoto('camera') },
          { label: 'Choose from library', icon: 'images', onPress: () => replacePhoto('library') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
