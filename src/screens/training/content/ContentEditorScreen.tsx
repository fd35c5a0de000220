import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { ContentItem, ContentItemInput, Media, VersionedContentItem } from '../../../api/generated';
import { zContentItemInput } from '../../../api/generated/zod.gen';
import {
  Banner,
  Button,
  ErrorBanner,
  FieldMessage,
  FormChipsField,
  FormNumberField,
  FormTextField,
  QueryFallback,
  requestConfirmation,
  Screen,
  SectionHeader,
  showToast,
  SkeletonCards,
  useDiscardGuard,
} from '../../../components';
import { showErrorToast } from '../../../hooks/showErrorToast';
import {
  fetchContentItem,
  useEditableItem,
  useSaveContentItem,
  useSetContentItemArchived,
} from '../../../hooks/training/useContentItems';
import { rebaseForm } from '../../../hooks/useEditConflict';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { UploadField } from '../../media/shared/UploadField';
import { VideoPlayer } from '../../media/shared/VideoPlayer';
import { CATEGORY_OPTIONS, CONTENT_CATEGORIES, EQUIPMENT_OPTIONS } from '../shared/contentLabels';
import { contentFormSchema, describeContentFields, toContentFormValues } from './contentForm';
import { ExercisesField } from './ExercisesField';
import { PacerFields } from './PacerFields';

export function ContentEditorScreen({ route }: StaticScreenProps<{ contentId?: string } | undefined>) {
  const navigation = useNavigation();
  const contentId = route.params?.contentId;
  useLayoutEffect(
    () => navigation.setOptions({ title: contentId ? 'Edit session' : 'New session' }),
    [navigation, contentId],
  );
  return contentId ? <ExistingItemEditor contentId={contentId} /> : <ContentForm />;
}

function ExistingItemEditor({ contentId }: { contentId: string }) {
  const query = useEditableItem(contentId);
  if (query.data) return <ContentForm item={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[58, 80, 58, 112, 196]} />} />
    </Screen>
  );
}

function ContentForm({ item }: { item?: VersionedContentItem }) {
  const navigation = useNavigation();
  const [contentId] = useState(() => item?.id ?? randomUUID());
  const [isVideoUploading, setIsVideoUploading] = useState(false);
  const [isCoverUploading, setIsCoverUploading] = useState(false);
  const isUploading = isVideoUploading || isCoverUploading;
  const form = useForm({
    resolver: zodResolver(contentFormSchema),
    defaultValues: toContentFormValues(item),
  });
  const { control, handleSubmit, formState, getValues, setValue } = form;
  const [category, videoId, coverId] = useWatch({ control, name: ['category', 'videoId', 'coverId'] });
  const { type } = CONTENT_CATEGORIES[category];
  const { allowLeaving } = useDiscardGuard(formState.isDirty || isUploading);
  const itemMutation = useSaveContentItem();
  const save = useVersionedSave({
    record: item,
    sendSave: (input: ContentItemInput, base) =>
      itemMutation.mutateAsync({ path: { contentId }, body: { ...input, version: base?.version } }),
    fetchLatest: () => fetchContentItem(contentId),
    describeFields: describeContentFields,
    onRebase: (latest) => rebaseForm(form, toContentFormValues(latest)),
  });

  function attachVideo({ id, durationSeconds }: Media) {
    setValue('videoId', id, { shouldDirty: true, shouldValidate: true });
    if (durationSeconds && !getValues('durationMin'))
      setValue('durationMin', String(Math.ceil(durationSeconds / 60)), { shouldValidate: true });
  }

  function saveItem(fields: ContentItemInput) {
    save.mutate(fields, {
      onSuccess: () => {
        showToast(item ? 'Changes saved' : 'Published to the Library');
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} changes={save.changes} />
          <FieldMessage error={formState.errors.videoId?.message} />
          <Button
            label={isUploading ? 'Waiting for the upload' : item ? 'Save changes' : 'Publish'}
            disabled={isUploading}
            isLoading={save.isPending}
            onPress={handleSubmit(saveItem)}
          />
        </>
      }
    >
      {item?.isArchived && <Banner icon="archive" message="Archived. It isn't in the Library." />}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxLength={zContentItemInput.shape.title.maxLength ?? undefined}
      />
      <FormChipsField control={control} name="category" label="Type" options={CATEGORY_OPTIONS} />
      <FormNumberField control={control} name="durationMin" label="Length" suffix="min" isInteger />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        maxLength={zContentItemInput.shape.description.maxLength ?? undefined}
        multiline
      />
      <SectionHeader title="Video and cover" />
      {videoId && <VideoPlayer media={videoId} />}
      <UploadField
        kind="content_video"
        label="Video"
        value={videoId}
        onChange={attachVideo}
        onUploadingChange={setIsVideoUploading}
      />
      <UploadField
        kind="content_cover"
        label="Cover"
        value={coverId}
        onChange={({ id }) => setValue('coverId', id, { shouldDirty: true })}
        onUploadingChange={setIsCoverUploading}
      />
      {coverId && (
        <Button
          label="Remove cover"
          variant="text"
          tone="muted"
          onPress={() => setValue('coverId', null, { shouldDirty: true })}
        />
      )}
      {type === 'workout' && (
        <>
          <FormChipsField
            control={control}
            name="equipment"
            label="Equipment"
            options={EQUIPMENT_OPTIONS}
            isMultiple
          />
          <Controller
            control={control}
            name="exercises"
            render={({ field }) => <ExercisesField value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
      {type === 'breathwork' && <PacerFields control={control} />}
      {item && <ArchiveButton item={item} />}
    </Screen>
  );
}

function ArchiveButton({ item: { id, title, isArchived } }: { item: ContentItem }) {
  const setArchived = useSetContentItemArchived();

  async function toggleArchived() {
    const isConfirmed =
      isArchived ||
      (await requestConfirmation({
        title: `Archive ${title}?`,
        message:
          'It leaves the Library, and stays on the days and programs that already have it. You can restore it any time.',
        confirmLabel: 'Archive',
      }));
    if (!isConfirmed) return;
    setArchived.mutate(
      { path: { contentId: id }, body: { isArchived: !isArchived } },
      {
        onSuccess: () => showToast(isArchived ? 'Back in the Library' : 'Archived'),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Button
      label={isArchived ? 'Restore to the Library' : 'Archive'}
      icon="archive-outline"
      variant="secondary"
      isLoading={setArchived.isPending}
      onPress={toggleArchived}
    />
  );
}
