import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ForumTopic } from '../../api/generated';
import { zForumTopicInput } from '../../api/generated/zod.gen';
import { Button, ErrorBanner, FormSwitchRow, FormTextField, RowGroup } from '../../components';
import { useSaveTopic } from '../../hooks/useModeration';

const { name, description } = zForumTopicInput.shape;
const topicSchema = zForumTopicInput.extend({ name: z.string().trim().min(1, 'Give the topic a name.') });

interface TopicFormProps {
  topic: ForumTopic;
  isNew: boolean;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

export function TopicForm({ topic, isNew, onDirtyChange, onDone }: TopicFormProps) {
  const save = useSaveTopic();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(topicSchema),
    defaultValues: topic,
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);
  const saveTopic = handleSubmit((body) =>
    save.mutate({ path: { topicId: topic.id }, body }, { onSuccess: onDone }),
  );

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
        {!isNew && (
          <FormSwitchRow
            control={control}
            name="isArchived"
            title="Archived"
            subtitle="Leaves the community. Its posts are kept."
          />
        )}
      </RowGroup>
      <ErrorBanner error={save.error} />
      <Button label="Save topic" isLoading={save.isPending} onPress={saveTopic} />
    </>
  );
}
