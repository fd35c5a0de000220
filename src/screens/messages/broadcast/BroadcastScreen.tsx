import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { getProblemCode } from '../../../api/apiProblem';
import type { Broadcast, Person } from '../../../api/generated';
import {
  AppText,
  Button,
  ErrorBanner,
  FieldMessage,
  ListRow,
  MultiChipGroup,
  requestConfirmation,
  RowGroup,
  Screen,
  SectionHeader,
  Sheet,
  showToast,
  useDiscardGuard,
} from '../../../components';
import { useSendBroadcast } from '../../../hooks/messages/useMessages';
import { LIMITS } from '../../../utils/limits';
import { fillFirstName, getFirstName } from '../../../utils/names';
import { formatCount } from '../../../utils/numbers';
import { Bubble } from '../Bubble';
import { appendParagraph } from '../savedReplies/appendParagraph';
import { SavedReplyPicker } from '../savedReplies/SavedReplyPicker';
import { TemplateField, templateSchema } from '../savedReplies/TemplateField';

const broadcastSchema = z.object({ body: templateSchema });

function findRecipientError(recipientCount: number): string | undefined {
  if (recipientCount === 0) return 'Choose at least one member.';
  if (recipientCount <= LIMITS.MAX_BROADCAST_RECIPIENT_COUNT) return undefined;
  return `One message can go to ${LIMITS.MAX_BROADCAST_RECIPIENT_COUNT} members. Try a narrower filter.`;
}

/** Writes one message that arrives in the private thread of each of `members`. */
export function BroadcastScreen({ route }: StaticScreenProps<{ members: Person[] }>) {
  const { members } = route.params;
  const navigation = useNavigation();
  const [broadcastId, setBroadcastId] = useState(randomUUID);
  const [memberIds, setMemberIds] = useState(() => members.map(({ id }) => id));
  const [openSheet, setOpenSheet] = useState<'recipients' | 'savedReplies' | null>(null);
  const send = useSendBroadcast();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(broadcastSchema),
    defaultValues: { body: '' },
  });
  const template = useWatch({ control, name: 'body' });
  const { allowLeaving } = useDiscardGuard(template.trim() !== '');
  const recipients = members.filter(({ id }) => memberIds.includes(id));
  const [firstRecipient] = recipients;
  const recipientError = findRecipientError(recipients.length);
  const recipientLabel = formatCount(recipients.length, 'member');
  const closeSheet = () => setOpenSheet(null);

  function finishSending({ recipientCount }: Broadcast): void {
    const skippedCount = recipients.length - recipientCount;
    const skippedNote = skippedCount > 0 ? `. ${skippedCount} can't get your messages any more.` : '';
    showToast(`On its way to ${formatCount(recipientCount, 'member')}${skippedNote}`);
    allowLeaving();
    navigation.goBack();
  }

  function handleSendError(error: unknown): void {
    if (getProblemCode(error) === 'broadcast_already_sent') setBroadcastId(randomUUID());
  }

  const confirmSending = handleSubmit(async ({ body }) => {
    const isConfirmed = await requestConfirmation({
      title: `Send to ${recipientLabel}?`,
      message: "A message can't be taken back once it's sent.",
      confirmLabel: 'Send',
    });
    if (!isConfirmed) return;
    send.mutate(
      { path: { broadcastId }, body: { body, memberIds } },
      { onSuccess: finishSending, onError: handleSendError },
    );
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={send.error} />
          <Button
            label={`Send to ${recipientLabel}`}
            disabled={recipientError !== undefined}
            isLoading={send.isPending}
            onPress={confirmSending}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="people"
          title={`To ${recipientLabel}`}
          subtitle={recipients.map(({ displayName }) => getFirstName(displayName)).join(', ')}
          subtitleLines={2}
          onPress={() => setOpenSheet('recipients')}
        />
      </RowGroup>
      {recipientError && <FieldMessage error={recipientError} />}
      <TemplateField control={control} name="body">
        <Button
          variant="secondary"
          size="small"
          icon="flash"
          label="Saved replies"
          onPress={() => setOpenSheet('savedReplies')}
        />
      </TemplateField>
      {firstRecipient && template.trim() !== '' && (
        <>
          <SectionHeader title={`What ${getFirstName(firstRecipient.displayName)} sees`} />
          <Bubble origin="incoming" body={fillFirstName(template.trim(), firstRecipient.displayName)} />
        </>
      )}
      <AppText variant="caption" tone="muted">
        Each member gets it in her own chat. Questions that are waiting for you stay waiting.
      </AppText>
      <Sheet
        isVisible={openSheet === 'recipients'}
        onClose={closeSheet}
        title="Who gets it"
        subtitle="Tap a name to leave her out."
      >
        <MultiChipGroup
          label="Members"
          options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          values={memberIds}
          onChange={setMemberIds}
        />
      </Sheet>
      <SavedReplyPicker
        isVisible={openSheet === 'savedReplies'}
        onClose={closeSheet}
        onSelect={(body) => setValue('body', appendParagraph(template, body), { shouldValidate: true })}
      />
    </Screen>
  );
}
