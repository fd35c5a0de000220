import type { TrainingProfile } from '../../../api/generated';
import type { FieldTexts } from '../../../utils/fieldChanges';
import { getUnitLabel, roundLoad, type UnitSystem } from '../../../utils/units';
import { describeEquipment } from '../shared/contentLabels';
import { describeJoints } from '../shared/exerciseLabels';

/** `4, 6, 8 kg`, or an empty string. */
function describeWeights(weightsKg: number[], units: UnitSystem): string {
  const sizes = weightsKg.map((weightKg) => roundLoad(weightKg, units)).join(', ');
  return sizes && `${sizes} ${getUnitLabel('weight', units)}`;
}

export function describeProfileFields(profile: TrainingProfile, units: UnitSystem): FieldTexts {
  return {
    Equipment: describeEquipment(profile.equipment),
    Dumbbells: describeWeights(profile.dumbbellsKg, units),
    Kettlebells: describeWeights(profile.kettlebellsKg, units),
    'Sore areas': describeJoints(profile.soreAreas),
  };
}
