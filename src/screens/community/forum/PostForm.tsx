import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { ForumPost, ForumTopic } from '../../../api/generated';
import {
  AppText,
  Button,
  ErrorBanner,
  FormChipsField,
  FormTextField,
  RowGroup,
  Screen,
  showToast,
  SwitchRow,
  useDiscardGuard,
} from '../../../components';
import { useSaveForumPost } from '../../../hooks/community/useForum';
import { useAccount } from '../../../hooks/useAccount';
import { findLengthError, HELD_MESSAGE } from '../shared/postText';
import { usePostConflict } from './usePostConflict';

const postSchema = z.object({
  topicId: z.string().min(1, 'Choose a topic.'),
  body: z
    .string()
    .trim()
    .min(1, 'Write something first.')
    .refine((body) => !findLengthError(body), { error: ({ input }) => findLengthError(String(input)) }),
});

function describeSave({ state, isAnnouncement }: ForumPost, isEdit: boolean): string {
  if (state === 'held') return HELD_MESSAGE;
  if (isEdit) return 'Saved';
  return isAnnouncement ? 'Posted. Members are being notified.' : 'Posted';
}

type PostFormProps =
  | { post: ForumPost; topics?: never; topicId?: never }
  | { post?: never; topics: ForumTopic[]; topicId?: string };

/** Edits `post`, or writes a new post in one of `topics`. */
export function PostForm({ post, topics, topicId }: PostFormProps) {
  const navigation = useNavigation();
  const [postId] = useState(() => post?.id ?? randomUUID());
  const save = useSaveForumPost();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postSchema),
    defaultValues: { topicId: post?.topic.id ?? topicId ?? '', body: post?.body ?? '' },
  });
  const { base, changes, handleSaveError } = usePostConflict(postId, post);
  const { allowLeaving } = useDiscardGuard(formState.dirtyFields.body === true);
  const { role } = useAccount();
  const canAnnounce = !post && (role === 'lead' || role === 'admin');
  const selectedTopicId = useWatch({ control, name: 'topicId' });
  const [announcementChoice, setAnnouncementChoice] = useState<boolean>();
  const isStaffTopic = topics?.find(({ id }) => id === selectedTopicId)?.isStaffOnly ?? false;
  const isAnnouncement = canAnnounce && (announcementChoice ?? isStaffTopic);

  function finishSave(savedPost: ForumPost): void {
    showToast(describeSave(savedPost, post !== undefined));
    allowLeaving();
    navigation.goBack();
  }
  const savePost = handleSubmit((values) =>
    save.mutate(
      {
        path: { postId },
        body: {
          body: values.body,
          topicId: base?.topic.id ?? values.topicId,
          parentId: base?.parentId ?? null,
          version: base?.version,
          ...(isAnnouncement && { isAnnouncement }),
        },
      },
      { onSuccess: finishSave, onError: handleSaveError },
    ),
  );

  const createLabel = isAnnouncement ? 'Post and notify everyone' : 'Post';
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} changes={changes} />
          <Button label={post ? 'Save' : createLabel} isLoading={save.isPending} onPress={savePost} />
        </>
      }
    >
      {topics && !base && (
        <FormChipsField
          control={control}
          name="topicId"
          label="Topic"
          options={topics.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormTextField
        control={control}
        name="body"
        label={post?.parentId ? 'Your reply' : 'Your post'}
        placeholder="A win, a question, a recipe you loved…"
        multiline
      />
      {canAnnounce && (
        <RowGroup>
          <SwitchRow
            icon="megaphone"
            iconTone="violet"
            title="Announcement"
            subtitle="Notifies every member, and stays on her Today until she dismisses it."
            value={isAnnouncement}
            onChange={setAnnouncementChoice}
          />
        </RowGroup>
      )}
      <AppText variant="caption" tone="muted">
        Every member and coach can read this. Be kind, and keep personal details private.
      </AppText>
    </Screen>
  );
}
