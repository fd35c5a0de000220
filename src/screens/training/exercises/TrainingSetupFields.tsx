import { useState } from 'react';

import type { TrainingProfileInput } from '../../../api/generated';
import { zTrainingProfileInput } from '../../../api/generated/zod.gen';
import { Button, LabeledField, MultiChipGroup, Stack, TextField } from '../../../components';
import { LIMITS } from '../../../utils/limits';
import { getNumberRange } from '../../../utils/numbers';
import {
  convertToMetric,
  createQuantitySchema,
  getUnitLabel,
  roundLoad,
  type UnitSystem,
} from '../../../utils/units';
import { EQUIPMENT_OPTIONS } from '../shared/contentLabels';
import { JOINT_OPTIONS } from '../shared/exerciseLabels';

export type TrainingSetup = Omit<TrainingProfileInput, 'version'>;

export const EMPTY_TRAINING_SETUP: TrainingSetup = {
  equipment: [],
  dumbbellsKg: [],
  kettlebellsKg: [],
  soreAreas: [],
};

const WEIGHT_RANGE_KG = getNumberRange(zTrainingProfileInput.shape.dumbbellsKg.element);

/** `commonSizes` are in the unit of their system. */
const WEIGHT_FIELDS = [
  {
    equipment: 'dumbbells',
    name: 'dumbbellsKg',
    noun: 'dumbbell',
    commonSizes: {
      metric: [1, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20],
      imperial: [3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 50],
    },
  },
  {
    equipment: 'kettlebell',
    name: 'kettlebellsKg',
    noun: 'kettlebell',
    commonSizes: { metric: [6, 8, 12, 16, 20, 24], imperial: [10, 15, 20, 25, 35, 45] },
  },
] as const;

interface OwnedWeightsFieldProps {
  field: (typeof WEIGHT_FIELDS)[number];
  units: UnitSystem;
  value: number[];
  onChange: (weightsKg: number[]) => void;
}

function OwnedWeightsField({
  field: { noun, commonSizes },
  units,
  value: weightsKg,
  onChange,
}: OwnedWeightsFieldProps) {
  const [otherText, setOtherText] = useState('');
  const [error, setError] = useState<string>();
  const unit = getUnitLabel('weight', units);
  const label = `Your ${noun}s, in ${unit} each`;
  const isListed = (weightKg: number) =>
    weightsKg.some((otherKg) => Math.abs(otherKg - weightKg) <= LIMITS.LOAD_TOLERANCE_KG);
  const unlistedKg = commonSizes[units]
    .map((size) => convertToMetric('weight', size, units))
    .filter((weightKg) => !isListed(weightKg));
  const options = [...weightsKg, ...unlistedKg]
    .sort((first, second) => first - second)
    .map((weightKg) => ({ value: weightKg, label: String(roundLoad(weightKg, units)) }));

  function changeWeights(nextWeightsKg: number[]) {
    const isOverLimit = nextWeightsKg.length > LIMITS.MAX_OWNED_WEIGHT_COUNT;
    setError(isOverLimit ? `You can list up to ${LIMITS.MAX_OWNED_WEIGHT_COUNT} sizes.` : undefined);
    if (!isOverLimit) onChange([...nextWeightsKg].sort((first, second) => first - second));
  }

  function addOtherWeight() {
    if (otherText.trim() === '') return;
    const parsed = createQuantitySchema('weight', units, WEIGHT_RANGE_KG).safeParse(otherText);
    if (parsed.error) return setError(parsed.error.issues[0]?.message);
    changeWeights(isListed(parsed.data) ? weightsKg : [...weightsKg, parsed.data]);
    setOtherText('');
  }

  return (
    <Stack gap="xs">
      <LabeledField label={label}>
        <MultiChipGroup label={label} options={options} values={weightsKg} onChange={changeWeights} />
      </LabeledField>
      <TextField
        label={`Another ${noun} size, in ${unit}`}
        inputMode="decimal"
        maxLength={8}
        value={otherText}
        error={error}
        onChangeText={setOtherText}
        onSubmitEditing={addOtherWeight}
        onBlur={addOtherWeight}
        trailing={
          <Button
            label="Add"
            accessibilityLabel={`Add ${noun} size`}
            variant="text"
            onPress={addOtherWeight}
          />
        }
      />
    </Stack>
  );
}

interface TrainingSetupFieldsProps {
  units: UnitSystem;
  value: TrainingSetup;
  onChange: (setup: TrainingSetup) => void;
}

/** The member's equipment, weights and sore areas, in the intake and in Settings. */
export function TrainingSetupFields({ units, value: setup, onChange }: TrainingSetupFieldsProps) {
  return (
    <>
      <LabeledField label="Equipment you can use">
        <MultiChipGroup
          label="Equipment you can use"
          options={EQUIPMENT_OPTIONS}
          values={setup.equipment}
          onChange={(equipment) => onChange({ ...setup, equipment })}
        />
      </LabeledField>
      {WEIGHT_FIELDS.filter(({ equipment }) => setup.equipment.includes(equipment)).map((field) => (
        <OwnedWeightsField
          key={field.name}
          field={field}
          units={units}
          value={setup[field.name]}
          onChange={(weightsKg) => onChange({ ...setup, [field.name]: weightsKg })}
        />
      ))}
      <LabeledField label="Sore areas (optional)">
        <MultiChipGroup
          label="Sore areas"
          options={JOINT_OPTIONS}
          values={setup.soreAreas}
          onChange={(soreAreas) => onChange({ ...setup, soreAreas })}
        />
      </LabeledField>
    </>
  );
}
