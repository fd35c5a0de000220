import { useController } from 'react-hook-form';

import { AppText, Banner, ChipGroup, LabeledField } from '../../components';
import type { IntakeForm } from './intakeForm';
import { LIFE_STAGE_NOTES, LIFE_STAGE_OPTIONS } from './lifeStageOptions';
import { PregnancyFoodsNote } from './PregnancyFoodsNote';

const OPTIONS = [
  ...LIFE_STAGE_OPTIONS.filter(({ value }) => value !== 'pregnant_or_breastfeeding'),
  { value: null, label: 'Rather not say' },
];

export function LifeStageField({ control }: { control: IntakeForm['control'] }) {
  const { value: lifeStage, onChange } = useController({ control, name: 'lifeStage' }).field;
  const isUnspecified = lifeStage === 'pregnant_or_breastfeeding';
  const note = lifeStage && LIFE_STAGE_NOTES[lifeStage];
  return (
    <>
      {isUnspecified && (
        <Banner
          icon="heart"
          tone="violet"
          title="Pregnant or breastfeeding?"
          message="Choose which below. Until then, your plan keeps the safeguards for both."
        />
      )}
      <LabeledField label="Life stage (optional)">
        <ChipGroup label="Life stage" options={OPTIONS} value={lifeStage} onChange={onChange} />
        {note ? (
          <AppText variant="caption" tone="muted">
            {note}
          </AppText>
        ) : null}
      </LabeledField>
      {(lifeStage === 'pregnant' || isUnspecified) && <PregnancyFoodsNote />}
    </>
  );
}
