import type { LifeStage } from '../../api/generated';
import type { Option } from '../../components';

export const LIFE_STAGE_OPTIONS: Option<LifeStage | null>[] = [
  { value: 'regular_cycles', label: 'Regular cycles' },
  { value: 'hormonal_contraception', label: 'Hormonal contraception' },
  { value: 'pregnant', label: 'Pregnant' },
  { value: 'breastfeeding', label: 'Breastfeeding' },
  { value: 'postpartum', label: 'Postpartum, not breastfeeding' },
  { value: 'perimenopause', label: 'Perimenopause' },
  { value: 'postmenopause', label: 'Postmenopause' },
  { value: 'pregnant_or_breastfeeding', label: 'Pregnant or breastfeeding' },
];

/** What a stage changes in the member's plan. */
export const LIFE_STAGE_NOTES: Partial<Record<LifeStage, string>> = {
  pregnant:
    "No calorie deficit, and exercises that don't suit pregnancy are replaced. Choose this if you're also breastfeeding.",
  breastfeeding: 'No calorie deficit while you breastfeed.',
  postpartum:
    'Your coach will ease you back in. Have your postnatal check before a deficit or hard training.',
};
