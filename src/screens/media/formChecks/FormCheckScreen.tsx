import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Banner,
  Button,
  Card,
  CardHeader,
  FormTextField,
  ProgressBar,
  Screen,
  useDiscardGuard,
} from '../../../components';
import { VideoFrame } from '../../../components/media/VideoFrame';
import { useMediaPicker } from '../../../hooks/media/useMediaPicker';
import { enqueueFormCheck } from '../../../hooks/media/useSubmissionUpload';
import { reportError } from '../../../services/errorReporting';
import type { PickedFile, PickSource } from '../../../services/mediaPicker';
import { LIMITS } from '../../../utils/limits';
import { FORM_CHECK_ASPECT_RATIO } from '../submissions/FormCheckVideo';
import { COPY_FAILED_MESSAGE } from '../submissions/submissionText';
import { VisibilityNote } from '../submissions/VisibilityNote';
import { FilmingTips } from './FilmingTips';

type FormCheckParams = { contentId?: string; exerciseName?: string; recoveredVideo?: PickedFile } | undefined;

export function FormCheckScreen({ route: { params } }: StaticScreenProps<FormCheckParams>) {
  const navigation = useNavigation();
  const [video, setVideo] = useState<PickedFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { pickFile, prepareFile, shrinkProgress } = useMediaPicker('form_check', setErrorMessage);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { exerciseName: params?.exerciseName ?? '', note: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const { allowLeaving } = useDiscardGuard(video !== null || shrinkProgress !== null || isDirty);

  const recoveredVideo = params?.recoveredVideo;
  const prepareRecoveredVideo = useEffectEvent(prepareFile);
  useEffect(() => {
    if (recoveredVideo) void prepareRecoveredVideo(recoveredVideo).then(setVideo);
  }, [recoveredVideo]);

  async function pickVideo(source: PickSource): Promise<void> {
    setErrorMessage(null);
    setVideo(await pickFile(source));
  }

  const sendFormCheck = handleSubmit(async ({ exerciseName, note }) => {
    if (!video) return;
    try {
      await enqueueFormCheck(video.uri, {
        note,
        exerciseName: exerciseName.trim() || undefined,
        contentId: params?.contentId,
      });
    } catch (error) {
      reportError('enqueueFormCheck', error);
      return setErrorMessage(COPY_FAILED_MESSAGE);
    }
    allowLeaving();
    // Returns to the list if it is open below, and otherwise replaces this screen with it.
    navigation.dispatch(StackActions.popTo('FormChecks'));
  });

  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {video ? (
        <Button label="Send to my coach" isLoading={isSubmitting} onPress={sendFormCheck} />
      ) : (
        <>
          <Button icon="videocam" label="Record a video" onPress={() => pickVideo('camera')} />
          <Button variant="secondary" label="Choose from library" onPress={() => pickVideo('library')} />
        </>
      )}
    </>
  );

  return (
    <Screen footer={shrinkProgress === null ? footer : <ShrinkProgressCard progress={shrinkProgress} />}>
      {video ? (
        <>
          <VideoFrame
            uri={video.uri}
            durationSeconds={video.durationSeconds}
            aspectRatio={FORM_CHECK_ASPECT_RATIO}
          />
          <VisibilityNote />
          <FormTextField
            control={control}
            name="exerciseName"
            label="Exercise (optional)"
            maxLength={LIMITS.MAX_FORM_CHECK_NAME_LENGTH}
          />
          <FormTextField
            control={control}
            name="note"
            label="Note for your coach (optional)"
            placeholder="What would you like her to look at?"
            multiline
            maxLength={LIMITS.MAX_SUBMISSION_NOTE_LENGTH}
          />
          <Button variant="text" icon="refresh" label="Use another video" onPress={() => setVideo(null)} />
        </>
      ) : (
        <>
          <FilmingTips exerciseName={params?.exerciseName} />
          <VisibilityNote />
        </>
      )}
    </Screen>
  );
}

function ShrinkProgressCard({ progress }: { progress: number }) {
  return (
    <Card>
      <CardHeader title="Preparing your video" subtitle="Keep Sorrel open while we make it smaller." />
      <ProgressBar label="Preparing your video" progress={progress} />
    </Card>
  );
}
