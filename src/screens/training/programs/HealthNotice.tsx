import type { Intake } from '../../../api/generated';
import { Banner } from '../../../components';

/** The member's health restrictions, for staff who edit the program. */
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
