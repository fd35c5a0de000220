import { AppText, Banner, Button, Stack } from '../../components';
import { useAccount, useIsWeightHidden } from '../../hooks/useAccount';
import { formatDateWithYear } from '../../utils/dates';
import { formatWeight, type UnitSystem } from '../../utils/units';
import type { WeightJump } from '../../utils/weightJump';

const OTHER_UNITS = {
  metric: { units: 'imperial', name: 'pounds' },
  imperial: { units: 'metric', name: 'kilograms' },
} as const;

function describeJump({ weightKg, reference, otherUnitWeightKg }: WeightJump, units: UnitSystem) {
  const weightText = formatWeight(weightKg, units);
  const changeText = `${formatWeight(Math.abs(weightKg - reference.value), units)} ${weightKg > reference.value ? 'above' : 'below'}`;
  const other = OTHER_UNITS[units];
  const convertedText = formatWeight(otherUnitWeightKg ?? 0, units);
  return {
    title: `Is ${weightText} right?`,
    comparison: `That is ${changeText} your ${formatWeight(reference.value, units)} from ${formatDateWithYear(reference.date)}.`,
    unitQuestion: `Did you type ${other.name}? ${formatWeight(otherUnitWeightKg ?? 0, other.units)} is ${convertedText}.`,
    convertLabel: `Save ${convertedText}`,
    keepLabel: `Yes, ${weightText} is right`,
  };
}

/** Names neither a weight nor the direction of the jump. */
function describeHiddenJump(units: UnitSystem): ReturnType<typeof describeJump> {
  const { name } = OTHER_UNITS[units];
  return {
    title: 'Is that typed right?',
    comparison: "It's worth a second look at the scale before we save it.",
    unitQuestion: `Did you type ${name}?`,
    convertLabel: `Save it as ${name}`,
    keepLabel: "Yes, it's right",
  };
}

interface WeightJumpQuestionProps {
  jump: WeightJump;
  onSave: (weightKg: number) => void;
  onEdit: () => void;
}

export function WeightJumpQuestion({ jump, onSave, onEdit }: WeightJumpQuestionProps) {
  const { units } = useAccount();
  const { weightKg, otherUnitWeightKg } = jump;
  const texts = useIsWeightHidden() ? describeHiddenJump(units) : describeJump(jump, units);

  return (
    <Stack>
      <Stack gap={4} role="alert">
        <AppText variant="heading">{texts.title}</AppText>
        <AppText tone="muted">{texts.comparison}</AppText>
      </Stack>
      <Banner
        icon="help-circle"
        message={otherUnitWeightKg === null ? 'Could it be a typo?' : texts.unitQuestion}
      />
      {otherUnitWeightKg !== null && (
        <Button label={texts.convertLabel} onPress={() => onSave(otherUnitWeightKg)} />
      )}
      <Button
        variant={otherUnitWeightKg === null ? 'primary' : 'secondary'}
        label="Change it"
        onPress={onEdit}
      />
      <Button variant="text" label={texts.keepLabel} onPress={() => onSave(weightKg)} />
    </Stack>
  );
}
