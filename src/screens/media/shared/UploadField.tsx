import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { toApiProblem } from '../../../api/apiProblem';
import type { Media } from '../../../api/generated';
import { getUploadProblemMessage } from '../../../api/problemMessages';
import { isFileRefusal } from '../../../api/uploads';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/Progress';
import { useMediaPicker } from '../../../hooks/media/useMediaPicker';
import type { MediaReference } from '../../../hooks/media/useSignedMedia';
import { useUpload } from '../../../hooks/media/useUpload';
import { radii } from '../../../theme';
import { MEDIA_LIMITS } from '../../../utils/mediaLimits';
import { SignedImage } from './SignedImage';

interface UploadFieldProps {
  kind: 'content_video' | 'content_cover' | 'session_recording' | 'recipe_photo';
  /** A noun such as "Video". The button's accessibility label is "Upload video" or "Replace video". */
  label: string;
  value: MediaReference | null;
  onChange: (media: Media) => void;
  /** Lets the form disable its Save button during an upload. */
  onUploadingChange?: (isUploading: boolean) => void;
}

/** A staff form's file: picks it, uploads it with progress, Cancel and Retry, and reports the result. */
export function UploadField({ kind, label, value, onChange, onUploadingChange }: UploadFieldProps) {
  const [rejection, setRejection] = useState<string | null>(null);
  const { pickFile, shrinkProgress } = useMediaPicker(kind, setRejection);
  const { isUploading, progress, error, start, retry, cancel } = useUpload(onChange);
  const isShrinking = shrinkProgress !== null;
  const isBusy = isUploading || isShrinking;
  useEffect(() => onUploadingChange?.(isBusy), [isBusy, onUploadingChange]);

  async function uploadPickedFile(): Promise<void> {
    setRejection(null);
    const file = await pickFile('library');
    if (file) start({ uri: file.uri, fields: { kind, id: randomUUID() } });
  }

  const isImage = MEDIA_LIMITS[kind].type === 'image';
  const thumbnail = isImage && value ? <SignedImage media={value} style={styles.thumbnail} /> : null;
  const idleSubtitle = value
    ? 'Uploaded'
    : isImage
      ? 'Any photo from your library'
      : 'MP4 or MOV, up to 2 GB';
  const buttonLabel = isUploading ? 'Cancel' : value ? 'Replace' : 'Upload';

  return (
    <Card style={styles.card}>
      <ListRow
        title={label}
        subtitle={
          isUploading
            ? `Uploading ${Math.round(progress * 100)}%`
            : isShrinking
              ? 'Preparing your video'
              : idleSubtitle
        }
        subtitleTone={value && !isUploading ? 'primary' : 'muted'}
        icon={thumbnail ? undefined : isImage ? 'image' : 'videocam'}
        leading={thumbnail}
        control={
          <Button
            variant="text"
            label={buttonLabel}
            isLoading={isShrinking}
            accessibilityLabel={`${buttonLabel} ${label.toLowerCase()}`}
            onPress={isUploading ? cancel : uploadPickedFile}
          />
        }
      />
      {isShrinking && <ProgressBar label="Preparing your video" progress={shrinkProgress} />}
      {isUploading && <ProgressBar label={`${label} upload`} progress={progress} />}
      {rejection && <Banner tone="error" message={rejection} />}
      {error && !rejection && (
        <Banner
          tone="error"
          message={getUploadProblemMessage(kind, toApiProblem(error))}
          action={isFileRefusal(error) ? undefined : { label: 'Retry', onPress: retry }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 6 },
  thumbnail: { width: 40, height: 40, borderRadius: radii.field },
});
