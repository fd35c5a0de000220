import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ForumTopic, ForumTopicInput } from '../../../api/generated';
import { zForumTopicInput } from '../../../api/generated/zod.gen';
import {
  Button,
  ErrorBanner,
  FormSwitchRow,
  FormTextField,
  RowGroup,
  SheetFooter,
} from '../../../components';
import { fetchForumTopic } from '../../../hooks/community/useForum';
import { useSaveTopic } from '../../../hooks/community/useModeration';
import { rebaseForm } from '../../../hooks/useEditConflict';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import type { FieldTexts } from '../../../utils/fieldChanges';

const { name, description } = zForumTopicInput.shape;
const topicSchema = zForumTopicInput
  .omit({ version: true })
  .extend({ name: z.string().trim().min(1, 'Give the topic a name.') });

const BLANK_TOPIC = { name: '', description: '', isStaffOnly: false, isArchived: false };

function describeTopicFields(topic: ForumTopic): FieldTexts {
  return {
    Name: topic.name,
    Description: topic.description,
    'Who starts posts': topic.isStaffOnly ? 'only staff' : 'everyone',
    Archived: topic.isArchived ? 'yes' : 'no',
  };
}

interface TopicFormProps {
  /** Undefined for a new topic. */
  topic: ForumTopic | undefined;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

export function TopicForm({ topic, onDirtyChange, onDone }: TopicFormProps) {
  const [topicId] = useState(() => topic?.id ?? randomUUID());
  const topicMutation = useSaveTopic();
  const form = useForm({ resolver: zodResolver(topicSchema), defaultValues: topic ?? BLANK_TOPIC });
  const { control, handleSubmit, formState } = form;
  const save = useVersionedSave({
    record: topic,
    sendSave: (input: ForumTopicInput, base) =>
      topicMutation.mutateAsync({ path: { topicId }, body: { ...input, version: base?.version } }),
    fetchLatest: () => fetchForumTopic(topicId),
    describeFields: describeTopicFields,
    onRebase: (latest) => rebaseForm(form, latest),
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);
  const saveTopic = handleSubmit((values) => save.mutate(values, { onSuccess: onDone }));

  return (
    <>
      <FormTextField control={control} name="name" label="Name" maxLength={name.maxLength ?? undefined} />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
        maxLength={description.maxLength ?? undefined}
      />
      <RowGroup variant="plain">
        <FormSwitchRow
          control={control}
          name="isStaffOnly"
          title="Only staff start posts"
          subtitle="Members can still reply."
        />
        {topic && (
          <FormSwitchRow
            control={control}
            name="isArchived"
            title="Archived"
            subtitle="Leaves the community. Its posts are kept."
          />
        )}
      </RowGroup>
      <SheetFooter>
        <ErrorBanner error={save.error} changes={save.changes} />
        <Button label="Save topic" isLoading={save.isPending} onPress={saveTopic} />
      </SheetFooter>
    </>
  );
}
