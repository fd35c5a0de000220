import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';

import type { GetSubmissionResponse } from '../../../api/generated';
import {
  Avatar,
  Banner,
  Button,
  ErrorBanner,
  IconButton,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../../components';
import type { VideoHandle } from '../../../components/media/VideoFrame';
import {
  usePendingReviewCount,
  useReviewQueue,
  useReviewSubmission,
} from '../../../hooks/media/useSubmissions';
import { LIMITS } from '../../../utils/limits';
import { PoseComparison } from '../photos/PoseComparison';
import { FeedbackCard } from '../submissions/FeedbackCard';
import { FormCheckVideo } from '../submissions/FormCheckVideo';
import { SubmissionLoader } from '../submissions/SubmissionLoader';
import { SubmissionSummary } from '../submissions/SubmissionSummary';
import { getSubmissionTitle } from '../submissions/submissionText';
import { CommentField } from './CommentField';
import { useCommentDrafts } from './useCommentDrafts';

export function ReviewScreen({ route }: StaticScreenProps<{ submissionId: string }>) {
  const { submissionId } = route.params;
  return (
    <SubmissionLoader submissionId={submissionId}>
      {(data) => <Review key={submissionId} {...data} />}
    </SubmissionLoader>
  );
}

/** The submission's position in the queue for the title, and the one that follows it. */
function useQueuePosition(submissionId: string) {
  const queue = useReviewQueue().data ?? [];
  const pendingCount = Math.max(usePendingReviewCount(), queue.length);
  const index = queue.findIndex(({ id }) => id === submissionId);
  if (index < 0) return { titleSuffix: '', nextId: undefined };
  const next = queue[index + 1] ?? queue.find(({ id }) => id !== submissionId);
  return { titleSuffix: ` · ${index + 1} of ${pendingCount}`, nextId: next?.id };
}

function Review({ submission, previousSet }: GetSubmissionResponse) {
  const navigation = useNavigation();
  const videoRef = useRef<VideoHandle>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const { drafts, comments, removedCommentIds, addDraft, updateDraft } = useCommentDrafts();
  const review = useReviewSubmission();
  const { allowLeaving } = useDiscardGuard(comments.length > 0);
  const { titleSuffix, nextId } = useQueuePosition(submission.id);
  const { member } = submission;
  const isFormCheck = submission.kind === 'form_check';
  // After a lost response, a refetch returns the drafts as stored comments.
  const earlierFeedback = submission.feedback.filter(({ id }) => !drafts.some((draft) => draft.id === id));

  const title = (isFormCheck ? 'Form check' : 'Photos') + titleSuffix;
  useLayoutEffect(() => {
    const openMember = () => navigation.navigate('MemberDetail', { memberId: member.id });
    const headerRight = () => (
      <IconButton icon="person-outline" label="Open her profile" onPress={openMember} />
    );
    navigation.setOptions({ title, headerRight });
  }, [member.id, navigation, title]);

  const video = {
    positionSeconds,
    seekTo: (seconds: number) => videoRef.current?.seekTo(seconds),
    pauseAndGetPosition() {
      videoRef.current?.pause();
      return videoRef.current?.positionSeconds ?? 0;
    },
  };

  function finishReview(): void {
    showToast(`Feedback sent to ${member.displayName}`);
    allowLeaving();
    if (nextId) navigation.navigate('Review', { submissionId: nextId });
    else navigation.goBack();
  }

  function sendReview(): void {
    setHasTriedToSend(true);
    if (comments.length === 0) return;
    review.mutate(
      { path: { submissionId: submission.id }, body: { comments, removedCommentIds } },
      { onSuccess: finishReview },
    );
  }

  return (
    <Screen
      footer={
        <>
          {hasTriedToSend && comments.length === 0 && (
            <Banner tone="error" message="Write a comment first." />
          )}
          <ErrorBanner error={review.error} />
          <Button
            label={nextId ? 'Send and open next' : 'Send feedback'}
            isLoading={review.isPending}
            onPress={sendReview}
          />
        </>
      }
    >
      {isFormCheck ? (
        <FormCheckVideo
          ref={videoRef}
          submission={submission}
          onPositionChange={(seconds) => setPositionSeconds(Math.floor(seconds))}
        />
      ) : (
        <PoseComparison before={previousSet} after={submission} />
      )}
      <SubmissionSummary
        submission={submission}
        title={member.displayName}
        detail={getSubmissionTitle(submission)}
        leading={<Avatar name={member.displayName} />}
      />
      {earlierFeedback.map((feedback) => (
        <FeedbackCard key={feedback.id} feedback={feedback} onSeek={video.seekTo} />
      ))}
      {drafts.map((draft, index) => (
        <CommentField
          key={draft.id}
          draft={draft}
          label={index === 0 ? 'Your feedback' : `Comment ${index + 1}`}
          isInvalid={hasTriedToSend && comments.length === 0}
          onChange={updateDraft}
          video={isFormCheck ? video : undefined}
        />
      ))}
      {isFormCheck && comments.length === drafts.length && drafts.length < LIMITS.MAX_COMMENT_COUNT && (
        <Button variant="text" icon="add" label="Add another comment" onPress={addDraft} />
      )}
    </Screen>
  );
}
