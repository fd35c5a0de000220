import type { LifeStage } from '../lifeStage.js';

export const SYMPTOMS = [
  'cramps',
  'bloating',
  'headache',
  'tender_breasts',
  'cravings',
  'low_mood',
  'fatigue',
  'spotting',
  'nausea',
  'heartburn',
  'back_pain',
  'swelling',
  'pelvic_heaviness',
  'poor_sleep',
  'hot_flashes',
  'night_sweats',
  'brain_fog',
  'joint_aches',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

const SYMPTOMS_BY_STAGE: Record<LifeStage, Symptom[]> = {
  regular_cycles: ['cramps', 'bloating', 'headache', 'tender_breasts', 'cravings', 'low_mood', 'fatigue'],
  hormonal_contraception: ['spotting', 'cramps', 'bloating', 'headache', 'nausea', 'low_mood', 'fatigue'],
  pregnant: ['nausea', 'heartburn', 'back_pain', 'swelling', 'poor_sleep', 'low_mood', 'fatigue'],
  breastfeeding: ['tender_breasts', 'pelvic_heaviness', 'back_pain', 'poor_sleep', 'low_mood', 'fatigue'],
  postpartum: ['pelvic_heaviness', 'back_pain', 'cramps', 'poor_sleep', 'low_mood', 'fatigue'],
  perimenopause: ['hot_flashes', 'night_sweats', 'poor_sleep', 'brain_fog', 'cramps', 'bloating', 'low_mood'],
  postmenopause: ['hot_flashes', 'night_sweats', 'poor_sleep', 'brain_fog', 'joint_aches', 'low_mood'],
  pregnant_or_breastfeeding: ['nausea', 'tender_breasts', 'back_pain', 'poor_sleep', 'low_mood', 'fatigue'],
};

/** What the log offers for `lifeStage`. The server stores any symptom, since a stage can change while offline. */
export function getLogOptions(lifeStage: LifeStage | null) {
  return {
    offersPeriod: lifeStage !== 'pregnant' && lifeStage !== 'postmenopause',
    offeredSymptoms: SYMPTOMS_BY_STAGE[lifeStage ?? 'regular_cycles'],
  };
}
