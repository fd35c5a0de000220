import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ForumPost, ForumTopic } from '../../../api/generated';
import {
  AppText,
  Button,
  ErrorBanner,
  FormChipsField,
  FormTextField,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../../components';
import { useSaveForumPost } from '../../../hooks/community/useForum';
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

  function finishSave({ state }: ForumPost): void {
    showToast(state === 'held' ? HELD_MESSAGE : post ? 'Saved' : 'Posted');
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
        },
      },
      { onSuccess: finishSave, onError: handleSaveError },
    ),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} changes={changes} />
          <Button label={post ? 'Save' : 'Post'} isLoading={save.isPending} onPress={savePost} />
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
      <AppText variant="caption" tone="muted">
        Every member and coach can read this. Be kind, and keep personal details private.
      </AppText>
    </Screen>
  );
}
