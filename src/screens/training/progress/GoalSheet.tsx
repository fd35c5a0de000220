import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Results } from '../../../api/generated';
import { zWeightGoalInput } from '../../../api/generated/zod.gen';
import { AppText, Button, ErrorBanner, FormNumberField, Sheet, Stack } from '../../../components';
import { useDeleteWeightGoal, useSaveWeightGoal } from '../../../hooks/training/useResults';
import { useAccount } from '../../../hooks/useAccount';
import { formatNumberInput, getNumberRange } from '../../../utils/numbers';
import { convertFromMetric, createQuantitySchema, getUnitLabel } from '../../../utils/units';
import { describeGoal } from './resultsText';

interface GoalFormProps {
  results: Results;
  onClose: () => void;
}

export function GoalSheet({ isVisible, ...formProps }: GoalFormProps & { isVisible: boolean }) {
  return (
    <Sheet isVisible={isVisible} onClose={formProps.onClose} title="Goal weight">
      <GoalForm {...formProps} />
    </Sheet>
  );
}

function GoalForm({ results: { goal }, onClose }: GoalFormProps) {
  const { id: memberId, units } = useAccount();
  const saveGoal = useSaveWeightGoal();
  const deleteGoal = useDeleteWeightGoal();
  // The lower limit is left to the server, whose refusal gives the reason and suggests no lowest goal.
  const goalSchema = createQuantitySchema('weight', units, {
    min: 1,
    max: getNumberRange(zWeightGoalInput.shape.goalKg).max,
  });
  const goalWeight =
    goal && goal.status !== 'paused' ? convertFromMetric('weight', goal.goalKg, units) : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ goalKg: goalSchema })),
    defaultValues: { goalKg: formatNumberInput(goalWeight) },
  });
  const submitForm = handleSubmit((body) =>
    saveGoal.mutate({ path: { memberId }, body }, { onSuccess: onClose }),
  );

  return (
    <Stack>
      <AppText tone="muted">{describeGoal(goal)}</AppText>
      <FormNumberField
        control={control}
        name="goalKg"
        label="Your goal"
        suffix={getUnitLabel('weight', units)}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={deleteGoal.error ?? saveGoal.error} />
      <Button label="Save goal" isLoading={saveGoal.isPending} onPress={submitForm} />
      {goal && (
        <Button
          variant="text"
          label="Remove goal"
          isLoading={deleteGoal.isPending}
          onPress={() => deleteGoal.mutate({ path: { memberId } }, { onSuccess: onClose })}
        />
      )}
    </Stack>
  );
}
