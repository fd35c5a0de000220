import type { TargetValues } from '../../api/generated';
import { AppText, Button, ErrorBanner, Sheet, showToast } from '../../components';
import { useSaveMacroTarget } from '../../hooks/useMacroTargets';
import { TargetFields } from './TargetFields';
import { useTargetForm } from './targetForm';

interface TargetsSheetProps {
  memberId: string;
  target: TargetValues | null;
  isVisible: boolean;
  onClose: () => void;
}

/** Lets a member set her own targets. */
export function TargetsSheet({ memberId, target, isVisible, onClose }: TargetsSheetProps) {
  const form = useTargetForm(target);
  const saveTarget = useSaveMacroTarget();
  const { isDirty } = form.formState;

  function closeSheet() {
    form.reset();
    saveTarget.reset();
    onClose();
  }

  const submitForm = form.handleSubmit((body) =>
    saveTarget.mutate(
      { path: { memberId }, body },
      {
        onSuccess: () => {
          showToast('Targets saved');
          closeSheet();
        },
      },
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Daily targets"
      subtitle="They apply from today, and we'll let your coach know."
      hasUnsavedChanges={isDirty}
    >
      <TargetFields form={form} />
      <AppText variant="caption" tone="muted">
        Change the calories and your carbs follow. Change a macro and the calories follow.
      </AppText>
      <ErrorBanner error={saveTarget.error} />
      <Button
        label="Save targets"
        onPress={submitForm}
        isLoading={saveTarget.isPending}
        disabled={!isDirty}
      />
    </Sheet>
  );
}
