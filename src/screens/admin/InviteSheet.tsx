import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { zStaffRole } from '../../api/generated/zod.gen';
import {
  Button,
  ErrorBanner,
  FormChoiceField,
  FormTextField,
  Sheet,
  SheetFooter,
  showToast,
  type SheetProps,
} from '../../components';
import { useInviteStaff } from '../../hooks/admin/useTeam';
import { EMAIL_INPUT_PROPS, emailSchema } from '../accounts/shared/credentialSchemas';
import { ROLE_CHOICES } from './roles';

const invitationSchema = z.object({ email: emailSchema, role: zStaffRole });

export function InviteSheet({ isVisible, onClose }: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const inviteStaff = useInviteStaff();
  const [id, setId] = useState(randomUUID);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'coach' as const },
  });

  function closeSheet() {
    onClose();
    reset();
    inviteStaff.reset();
    setId(randomUUID());
  }

  const submitForm = handleSubmit((body) =>
    inviteStaff.mutate(
      { body: { ...body, id } },
      {
        onSuccess() {
          showToast(`Invitation sent to ${body.email}`);
          closeSheet();
        },
      },
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Invite to the team"
      subtitle="She gets a single-use code by email."
      hasUnsavedChanges={formState.dirtyFields.email}
    >
      <FormTextField {...EMAIL_INPUT_PROPS} autoComplete="off" control={control} name="email" />
      <FormChoiceField control={control} name="role" label="Role" options={ROLE_CHOICES} />
      <SheetFooter>
        <ErrorBanner error={inviteStaff.error} />
        <Button label="Send invitation" isLoading={inviteStaff.isPending} onPress={submitForm} />
      </SheetFooter>
    </Sheet>
  );
}
