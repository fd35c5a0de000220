import type { MacroTarget } from '../../../api/generated';
import { AppText, Button, ErrorBanner, Sheet, SheetFooter, showToast } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { TargetFields } from './TargetFields';
import { useTargetEditor } from './useTargetEditor';

interface TargetsSheetProps {
  memberId: string;
  target: MacroTarget | null;
  pregnancyMinimumKcal: number | null;
  isVisible: boolean;
  onClose: () => void;
}

/** The member's own target editor. */
export function TargetsSheet({
  memberId,
  target,
  pregnancyMinimumKcal,
  isVisible,
  onClose,
}: TargetsSheetProps) {
  const { form, isDirty, changes, error, isPending, discardEdits, saveTarget } = useTargetEditor(
    memberId,
    target,
  );

  function closeSheet() {
    discardEdits();
    onClose();
  }

  const submitForm = form.handleSubmit(async (values) => {
    const isSaved = await saveTarget(values);
    if (!isSaved) return;
    showToast('Targets saved');
    closeSheet();
  });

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
        {pregnancyMinimumKcal !== null &&
          ` While you're pregnant or breastfeeding, your minimum is ${formatNumber(pregnancyMinimumKcal)} kcal.`}
      </AppText>
      <SheetFooter>
        <ErrorBanner error={error} changes={changes} />
        <Button label="Save targets" onPress={submitForm} isLoading={isPending} disabled={!isDirty} />
      </SheetFooter>
    </Sheet>
  );
}
