import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import type { TeamMember } from '../../api/generated';
import {
  Banner,
  Button,
  ErrorBanner,
  FormChoiceField,
  Sheet,
  showToast,
  type SheetProps,
} from '../../components';
import { getHandoverNeeds, ROLE_CHOICES } from './roles';
import { useRoleChange } from './useRoleChange';

interface RoleFormProps extends Pick<SheetProps, 'onClose'> {
  staff: TeamMember;
}

function RoleForm({ staff, onClose }: RoleFormProps) {
  const navigation = useNavigation();
  const { changeRole, isPending, error, changes } = useRoleChange(staff);
  const { control } = useForm({ defaultValues: { role: staff.role } });
  const role = useWatch({ control, name: 'role' });
  const needsHandover = role !== staff.role && getHandoverNeeds(staff, role).needsHandover;

  function submitRole() {
    if (needsHandover) {
      onClose();
      navigation.navigate('Handover', { staffId: staff.id, role });
    } else {
      changeRole({ role }, () => {
        showToast('Role changed');
        onClose();
      });
    }
  }

  return (
    <>
      <FormChoiceField control={control} name="role" label="Role" options={ROLE_CHOICES} />
      {needsHandover && <Banner tone="blue" message="Her weekly sessions need a new host." />}
      <ErrorBanner error={error} changes={changes} />
      <Button
        label={needsHandover ? 'Choose a host' : 'Change role'}
        disabled={role === staff.role}
        isLoading={isPending}
        onPress={submitRole}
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
