import { useForm } from 'react-hook-form';

import type { TeamMember } from '../../api/generated';
import { Button, ErrorBanner, FormChoiceField, Sheet, showToast, type SheetProps } from '../../components';
import { useChangeRole } from '../../hooks/useTeam';
import { ROLE_CHOICES } from './roles';

interface RoleFormProps extends Pick<SheetProps, 'onClose'> {
  staff: TeamMember;
}

function RoleForm({ staff, onClose }: RoleFormProps) {
  const changeRole = useChangeRole();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { role: staff.role } });

  function handleChanged() {
    showToast('Role changed');
    onClose();
  }

  return (
    <>
      <FormChoiceField control={control} name="role" label="Role" options={ROLE_CHOICES} />
      <ErrorBanner error={changeRole.error} />
      <Button
        label="Change role"
        disabled={!formState.isDirty}
        isLoading={changeRole.isPending}
        onPress={handleSubmit((body) =>
          changeRole.mutate({ path: { staffId: staff.id }, body }, { onSuccess: handleChanged }),
        )}
      />
    </>
  );
}

export function RoleSheet({ isVisible, ...formProps }: RoleFormProps & Pick<SheetProps, 'isVisible'>) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={formProps.onClose}
      title="Role"
      subtitle="A change applies at once. She keeps her members."
    >
      <RoleForm {...formProps} />
    </Sheet>
  );
}
