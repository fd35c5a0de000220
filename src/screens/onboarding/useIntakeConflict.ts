import type { EditableIntake } from '../../api/generated';
import { fetchIntake } from '../../hooks/onboarding/useOnboarding';
import { useAccount, useIsWeightHidden } from '../../hooks/useAccount';
import { rebaseForm, useEditConflict } from '../../hooks/useEditConflict';
import { mergeSets } from '../../utils/mergeSets';
import { createIntakeValues, splitDislikes, type IntakeForm } from './intakeForm';
import { describeIntakeFields } from './intakeOptions';

/** Exclusions and dislikes merge item by item, so that an edit on one device keeps the other's additions. */
export function useIntakeConflict(form: IntakeForm, intake: EditableIntake | undefined) {
  const { id, units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  const conflict = useEditConflict({
    record: intake,
    fetchLatest: () => fetchIntake(id),
    describeFields: (record) => describeIntakeFields(record, units, isWeightHidden),
    onRebase(latest) {
      const edited = form.getValues();
      const exclusions = mergeSets({
        base: conflict.base?.exclusions ?? [],
        edited: edited.exclusions,
        latest: latest.exclusions,
      });
      const dislikes = mergeSets({
        base: conflict.base?.dislikedIngredients ?? [],
        edited: splitDislikes(edited.dislikedIngredients),
        latest: latest.dislikedIngredients,
      });
      rebaseForm(form, createIntakeValues(latest, edited.units));
      form.setValue('exclusions', exclusions, { shouldDirty: true });
      form.setValue('dislikedIngredients', dislikes.join(', '), { shouldDirty: true });
    },
  });
  return conflict;
}
