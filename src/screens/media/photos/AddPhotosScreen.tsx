import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  AppText,
  Banner,
  Button,
  FormSwitchRow,
  FormTextField,
  Row,
  RowGroup,
  Screen,
  useDiscardGuard,
  type MenuAction,
} from '../../../components';
import { useMediaPicker } from '../../../hooks/media/useMediaPicker';
import { enqueuePhotoSet, type Pose } from '../../../hooks/media/useSubmissionUpload';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { reportError } from '../../../services/errorReporting';
import type { PickedFile, PickSource } from '../../../services/mediaPicker';
import { LIMITS } from '../../../utils/limits';
import { LocalImage } from '../shared/LocalImage';
import { PhotoTile } from '../submissions/PhotoTile';
import { COPY_FAILED_MESSAGE, POSE_LABELS, POSES } from '../submissions/submissionText';
import { TakenDateField } from '../submissions/TakenDateField';
import { VisibilityNote } from '../submissions/VisibilityNote';
import { findPhotoDateError, findTakenDate } from './photoDates';

export function AddPhotosScreen() {
  const navigation = useNavigation();
  const today = useLocalToday();
  const [fileByPose, setFileByPose] = useState<Partial<Record<Pose, PickedFile>>>({});
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [menu, setMenu] = useState<{ pose: Pose; isVisible: boolean }>({ pose: 'front', isVisible: false });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { pickFile } = useMediaPicker('progress_photo', setErrorMessage);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { note: '', isPrivate: false } });
  const isPrivate = useWatch({ control, name: 'isPrivate' });
  const photos = POSES.flatMap((pose) => (fileByPose[pose] ? { pose, ...fileByPose[pose] } : []));
  const date = chosenDate ?? findTakenDate(photos, today) ?? today;
  const { isDirty, isSubmitting } = formState;
  const { allowLeaving } = useDiscardGuard(photos.length > 0 || isDirty);

  const setMenuPhoto = (file: PickedFile | undefined) =>
    setFileByPose((files) => ({ ...files, [menu.pose]: file }));

  async function pickPhoto(source: PickSource): Promise<void> {
    setErrorMessage(null);
    const file = await pickFile(source);
    if (file) setMenuPhoto(file);
  }

  const savePhotos = handleSubmit(async (details) => {
    if (photos.length === 0) return setErrorMessage('Add at least one photo first.');
    if (findPhotoDateError(date, today)) return;
    try {
      await enqueuePhotoSet(photos, { ...details, date });
    } catch (error) {
      reportError('enqueuePhotoSet', error);
      return setErrorMessage(COPY_FAILED_MESSAGE);
    }
    allowLeaving();
    navigation.dispatch(StackActions.popTo('PhotoTimeline'));
  });

  const actions: MenuAction[] = [
    { label: 'Take a photo', icon: 'camera', onPress: () => pickPhoto('camera') },
    { label: 'Choose from library', icon: 'images', onPress: () => pickPhoto('library') },
  ];
  if (fileByPose[menu.pose])
    actions.push({
      label: 'Remove',
      icon: 'trash',
      isDestructive: true,
      onPress: () => setMenuPhoto(undefined),
    });

  return (
    <Screen
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            label={isPrivate ? 'Save for myself' : 'Send to my coach'}
            isLoading={isSubmitting}
            onPress={savePhotos}
          />
        </>
      }
    >
      <AppText tone="muted">The same spot, light and outfit each time make changes easy to see.</AppText>
      <Row gap={8}>
        {POSES.map((pose) => (
          <PhotoTile
            key={pose}
            caption={POSE_LABELS[pose]}
            placeholderIcon="add-circle"
            accessibilityLabel={`${fileByPose[pose] ? 'Change' : 'Add'} ${pose} photo`}
            onPress={() => setMenu({ pose, isVisible: true })}
          >
            {fileByPose[pose] && <LocalImage source={fileByPose[pose].uri} style={StyleSheet.absoluteFill} />}
          </PhotoTile>
        ))}
      </Row>
      <TakenDateField value={date} onChange={setChosenDate} />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isPrivate"
          icon="lock-closed"
          iconTone="violet"
          title="Keep to myself"
          subtitle="You can share it later."
        />
      </RowGroup>
      <VisibilityNote isPrivate={isPrivate} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        maxLength={LIMITS.MAX_SUBMISSION_NOTE_LENGTH}
      />
      <ActionSheet
        isVisible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
        title={`${POSE_LABELS[menu.pose]} photo`}
        actions={actions}
      />
    </Screen>
  );
}
