import type { Intake } from '../../../api/generated';
import { Banner } from '../../../components';

/** What staff must know before they plan her workouts. */
export function HealthNotice({ intake }: { intake: Intake | null | undefined }) {
  if (!intake) return null;
  return (
    <>
      {intake.injuries ? <Banner icon="bandage" title="Injuries:" message={intake.injuries} /> : null}
      {intake.isPregnantOrBreastfeeding && (
        <Banner icon="heart" message="She is pregnant or breastfeeding." />
      )}
    </>
  );
}
