import type { TargetCaution } from '../../api/generated';
import { Banner } from '../../components';

const CAUTION_MESSAGES: Record<TargetCaution, string> = {
  pregnant_or_breastfeeding: "No deficit, because she's pregnant or breastfeeding.",
  underweight: 'No deficit, because her BMI is under 18.5.',
  raised_to_minimum: 'Raised to the minimum of 1,200 kcal.',
  high_protein: 'Protein is over 40% of her calories. Consider lowering it.',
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
