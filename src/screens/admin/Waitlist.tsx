import type { Membership } from '../../api/generated';
import { Banner, Button, ErrorBanner, ListRow, RowGroup, SectionHeader } from '../../components';
import { useSeatWaitlist } from '../../hooks/admin/useOrganizationOverview';
import { formatShortDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { MembershipRow } from './MembershipRow';

const MAX_VISIBLE_MEMBER_COUNT = 5;

export function Waitlist({ waitlist, freeSeatCount }: { waitlist: Membership[]; freeSeatCount: number }) {
  const seatWaitlist = useSeatWaitlist();
  const hiddenCount = waitlist.length - MAX_VISIBLE_MEMBER_COUNT;

  return (
    <>
      <SectionHeader title="Waitlist" />
      <RowGroup>
        {waitlist.slice(0, MAX_VISIBLE_MEMBER_COUNT).map((membership) => (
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
        {hiddenCount > 0 && (
          <ListRow
            icon="people"
            iconTone="muted"
            title={`${hiddenCount} more waiting`}
            subtitle="Find anyone under Members"
          />
        )}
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
