import type { CycleSummary, Symptom } from '../../api/generated';
import { formatWeight, type UnitSystem } from '../../utils/units';

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  cramps: 'Cramps',
  bloating: 'Bloating',
  headache: 'Headache',
  tender_breasts: 'Tender breasts',
  cravings: 'Cravings',
  low_mood: 'Low mood',
  fatigue: 'Tiredness',
  spotting: 'Spotting',
  nausea: 'Nausea',
  heartburn: 'Heartburn',
  back_pain: 'Back pain',
  swelling: 'Swelling',
  pelvic_heaviness: 'Pelvic heaviness',
  poor_sleep: 'Poor sleep',
  hot_flashes: 'Hot flashes',
  night_sweats: 'Night sweats',
  brain_fog: 'Brain fog',
  joint_aches: 'Joint aches',
};

export function describeWeightPattern(
  { changeKg }: NonNullable<CycleSummary['weightPattern']>,
  { units, isOwn }: { units: UnitSystem; isOwn: boolean },
): string {
  const [subject, period] = isOwn ? ['Your weight', 'your period'] : ['Her weight', 'her period'];
  if (changeKg === 0) return `${subject} shows no clear change around ${period} so far.`;
  const change = `${formatWeight(Math.abs(changeKg), units)} ${changeKg > 0 ? 'higher' : 'lower'}`;
  return `${subject} usually runs ${change} around ${period}, then settles.`;
}
