import type { TargetCaution } from '../../../api/generated';
import { Banner } from '../../../components';
import { LIMITS } from '../../../utils/limits';
import { formatNumber } from '../../../utils/numbers';

const CAUTION_MESSAGES: Record<TargetCaution, string> = {
  postpartum: "She's postpartum. Start a deficit only after her postnatal check.",
  pregnant_or_breastfeeding: "No deficit, because she's pregnant or breastfeeding.",
  underweight: `No deficit, because her BMI is under ${LIMITS.UNDERWEIGHT_BMI}.`,
  raised_to_minimum: `Raised to the minimum of ${formatNumber(LIMITS.MIN_TARGET_KCAL)} kcal.`,
  high_protein: `Protein is over ${formatNumber(LIMITS.HIGH_PROTEIN_KCAL_SHARE * 100)}% of her calories. Consider lowering it.`,
};

export function TargetCautions({ cautions }: { cautions: TargetCaution[] }) {
  return cautions.map((caution) => (
    <Banner key={caution} icon="shield-checkmark" message={CAUTION_MESSAGES[caution]} />
  ));
}

/** `less 15%`, `plus 10%` or `at maintenance`. */
export function describeGoalFactor(goalFactor: number): string {
  const percent = Math.round(Math.abs(goalFactor - 1) * 100);
  if (percent === 0) return 'at maintenance';
  return `${goalFactor < 1 ? 'less' : 'plus'} ${percent}%`;
}
