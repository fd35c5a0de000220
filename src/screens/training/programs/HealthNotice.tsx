import type { Intake, LifeStage } from '../../../api/generated';
import { Banner } from '../../../components';

const LIFE_STAGE_NOTICES: Partial<Record<LifeStage, string>> = {
  pregnant: 'She is pregnant.',
  breastfeeding: 'She is breastfeeding.',
  postpartum: 'She is postpartum. Ask about her postnatal check before core work, jumps or heavy lifts.',
  pregnant_or_breastfeeding: 'She is pregnant or breastfeeding.',
};

/** The member's health restrictions, for staff who edit the program. */
export function HealthNotice({ intake }: { intake: Intake | null | undefined }) {
  if (!intake) return null;
  const lifeStageNotice = intake.lifeStage && LIFE_STAGE_NOTICES[intake.lifeStage];
  return (
    <>
      {intake.injuries ? <Banner icon="bandage" title="Injuries:" message={intake.injuries} /> : null}
      {lifeStageNotice ? <Banner icon="heart" message={lifeStageNotice} /> : null}
    </>
  );
}
