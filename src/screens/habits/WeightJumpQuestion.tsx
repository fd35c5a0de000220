import { AppText, Banner, Button, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { formatDateWithYear } from '../../utils/dates';
import { formatWeight, type UnitSystem } from '../../utils/units';
import type { WeightJump } from '../../utils/weightJump';

function describeCause({ otherUnitWeightKg }: WeightJump, units: UnitSystem): string {
  if (otherUnitWeightKg === null) return 'Could it be a typo?';
  const [otherUnits, name] =
    units === 'metric' ? (['imperial', 'pounds'] as const) : (['metric', 'kilograms'] as const);
  return `Did you type ${name}? ${formatWeight(otherUnitWeightKg, otherUnits)} is ${formatWeight(otherUnitWeightKg, units)}.`;
}

interface WeightJumpQuestionProps {
  jump: WeightJump;
  onSave: (weightKg: number) => void;
  onEdit: () => void;
}

export function WeightJumpQuestion({ jump, onSave, onEdit }: WeightJumpQuestionProps) {
  const { units } = useAccount();
  const { weightKg, reference, otherUnitWeightKg } = jump;
  const weightText = formatWeight(weightKg, units);
  const changeText = `${formatWeight(Math.abs(weightKg - reference.value), units)} ${weightKg > reference.value ? 'above' : 'below'}`;

  return (
    <Stack>
      <Stack gap={4} role="alert">
        <AppText variant="heading">Is {weightText} right?</AppText>
        <AppText tone="muted">
          That is {changeText} your {formatWeight(reference.value, units)} from{' '}
          {formatDateWithYear(reference.date)}.
        </AppText>
      </Stack>
      <Banner icon="help-circle" message={describeCause(jump, units)} />
      {otherUnitWeightKg !== null && (
        <Button
          label={`Save ${formatWeight(otherUnitWeightKg, units)}`}
          onPress={() => onSave(otherUnitWeightKg)}
        />
      )}
      <Button
        variant={otherUnitWeightKg === null ? 'primary' : 'secondary'}
        label="Change it"
        onPress={onEdit}
      />
      <Button variant="text" label={`Yes, ${weightText} is right`} onPress={() => onSave(weightKg)} />
    </Stack>
  );
}
