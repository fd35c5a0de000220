import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import {
  Banner,
  Button,
  requestConfirmation,
  RowGroup,
  Screen,
  SectionHeader,
  showToast,
  SwitchRow,
} from '../../../components';
import type { VideoHandle } from '../../../components/media/VideoFrame';
import {
  useDeletePhoto,
  useDeleteSubmission,
  useSetPhotoSetPrivacy,
} from '../../../hooks/media/useSubmissions';
import { useMarkTargetRead } from '../../../hooks/notifications/useMarkTargetRead';
import { FeedbackCard } from './FeedbackCard';
import { FormCheckVideo } from './FormCheckVideo';
import { PhotoSetDateField } from './PhotoSetDateField';
import { PhotoSetViewer } from './PhotoSetViewer';
import { RefusedPhotoCard } from './RefusedPhotoCard';
import { SubmissionLoader } from './SubmissionLoader';
import { SubmissionSummary } from './SubmissionSummary';
import { getSubmissionTitle } from './submissionText';

/** The signed-in member's form check or photo set, with the coach's feedback. */
export function SubmissionScreen({ route }: StaticScreenProps<{ submissionId: string }>) {
  return (
    <SubmissionLoader submissionId={route.params.submissionId}>
      {({ submission }, refetch) => <SubmissionDetail submission={submission} onRefresh={refetch} />}
    </SubmissionLoader>
  );
}

function confirmDeletion(noun: string): Promise<boolean> {
  return requestConfirmation({
    title: `Delete ${noun}?`,
    message: "It will be gone for you and your coach. This can't be undone.",
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

function SubmissionDetail({
  submission,
  onRefresh,
}: {
  submission: MediaSubmission;
  onRefresh: () => unknown;
}) {
  const navigation = useNavigation();
  const videoRef = useRef<VideoHandle>(null);
  const submissionDeletion = useDeleteSubmission();
  const photoDeletion = useDeletePhoto();
  const { id: submissionId, kind, status, files, refusedPhotos, feedback, isPrivate } = submission;
  const isFormCheck = kind === 'form_check';
  useMarkTargetRead({ kind: 'submission', submissionId }, feedback.map(({ id }) => id).join() || null);
  useLayoutEffect(
    () => navigation.setOptions({ title: isFormCheck ? 'Form check' : 'Progress photos' }),
    [isFormCheck, navigation],
  );

  async function deleteSubmission(): Promise<void> {
    if (!(await confirmDeletion(isFormCheck ? 'this form check' : 'this photo set'))) return;
    const onSuccess = () => {
      showToast('Deleted');
      navigation.goBack();
    };
    submissionDeletion.mutate({ path: { submissionId } }, { onSuccess });
  }

  async function deletePhoto(mediaId: string): Promise<void> {
    if (files.length === 1) return deleteSubmission();
    if (await confirmDeletion('this photo')) photoDeletion.mutate({ path: { mediaId } });
  }

  function omitPhoto(mediaId: string): void {
    if (files.length + refusedPhotos.length === 1) void deleteSubmission();
    else photoDeletion.mutate({ path: { mediaId } });
  }

  return (
    <Screen
      onRefresh={onRefresh}
      header={isFormCheck && files.length > 0 && <FormCheckVideo ref={videoRef} submission={submission} />}
    >
      {refusedPhotos.map((photo) => (
        <RefusedPhotoCard
          key={photo.id}
          photoSet={submission}
          photo={photo}
          onLeaveOut={() => omitPhoto(photo.id)}
        />
      ))}
      {!isFormCheck && files.length > 0 && (
        <PhotoSetViewer photoSet={submission} onDeletePhoto={deletePhoto} />
      )}
      <SubmissionSummary submission={submission} title={getSubmissionTitle(submission)} />
      {status === 'failed' && refusedPhotos.length === 0 && (
        <Banner tone="error" message="This upload didn't finish. Delete it and send it again." />
      )}
      {status === 'pending' && !isPrivate && (
        <Banner tone="muted" icon="time" message="We'll let you know as soon as your coach replies." />
      )}
      {feedback.length > 0 && <SectionHeader title="Feedback" />}
      {feedback.map((comment) => (
        <FeedbackCard
          key={comment.id}
          feedback={comment}
          onSeek={(seconds) => videoRef.current?.seekTo(seconds)}
        />
      ))}
      {!isFormCheck && <PhotoSetDateField photoSet={submission} />}
      {!isFormCheck && <PrivacySwitch photoSet={submission} />}
      <Button
        variant="text"
        tone="error"
        icon="trash-outline"
        label={isFormCheck ? 'Delete form check' : 'Delete photo set'}
        isLoading={submissionDeletion.isPending}
        onPress={deleteSubmission}
      />
    </Screen>
  );
}

function PrivacySwitch({ photoSet }: { photoSet: MediaSubmission }) {
  const { mutate, variables, isPending } = useSetPhotoSetPrivacy();
  const isPrivate = isPending ? variables.body.isPrivate : photoSet.isPrivate;
  return (
    <RowGroup>
      <SwitchRow
        icon="lock-closed"
        iconTone="violet"
        title="Keep to myself"
        subtitle={
          isPrivate ? 'Only you can see this set.' : 'Now shared with your coach and the program leads.'
        }
        value={isPrivate}
        disabled={isPending}
        onChange={(value) => mutate({ path: { submissionId: photoSet.id }, body: { isPrivate: value } })}
      />
    </RowGroup>
  );
}
