import type { Membership } from '../../api/generated';
import { Banner, Button, ErrorBanner, RowGroup, SectionHeader } from '../../components';
import { useSeatWaitlist } from '../../hooks/useProgramOverview';
import { formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { MembershipRow } from './MembershipRow';

export function Waitlist({ waitlist, freeSeatCount }: { waitlist: Membership[]; freeSeatCount: number }) {
  const seatWaitlist = useSeatWaitlist();

  return (
    <>
      <SectionHeader title="Waitlist" />
      <RowGroup>
        {waitlist.map((membership) => (
          <MembershipRow
            key={membership.id}
            membership={membership}
            subtitle={
              membership.intakeSubmittedAt
                ? `Since ${formatShortDate(membership.intakeSubmittedAt)}`
                : undefined
            }
          />
        ))}
      </RowGroup>
      <ErrorBanner error={seatWaitlist.error} />
      {freeSeatCount > 0 ? (
        <Button
          label={`Seat ${formatCount(Math.min(freeSeatCount, waitlist.length), 'member')}`}
          isLoading={seatWaitlist.isPending}
          onPress={() => seatWaitlist.mutate({})}
        />
      ) : (
        <Banner title="No seat is free." message="Open a cohort, and the waitlist is seated at once." />
      )}
    </>
  );
}
