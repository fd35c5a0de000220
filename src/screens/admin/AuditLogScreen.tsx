import type { AuditEvent, Role } from '../../api/generated';
import { EmptyState, ListRow, ListScreen, SkeletonRows, type IconName } from '../../components';
import { useAuditEvents } from '../../hooks/admin/useOrganizationOverview';
import type { Tone } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { ROLE_LABELS } from './roles';

const formatRole = (role: Role | null) => ROLE_LABELS[role ?? 'member'].toLowerCase();

function describeChange(event: AuditEvent): { change: string; icon: IconName; iconTone: Tone } {
  const coachName = event.coach?.displayName ?? 'a former coach';
  const origin =
    event.previousCoach && event.previousCoach.id !== event.coach?.id
      ? ` from ${event.previousCoach.displayName}`
      : '';
  switch (event.type) {
    case 'staff_joined':
      return {
        change: `Joined the team as ${formatRole(event.role)}`,
        icon: 'person-add',
        iconTone: 'primary',
      };
    case 'role_changed':
      return event.role === 'member'
        ? { change: 'Removed from the team', icon: 'person-remove', iconTone: 'error' }
        : {
            change: `Changed from ${formatRole(event.previousRole)} to ${formatRole(event.role)}`,
            icon: 'shield-checkmark',
            iconTone: 'violet',
          };
    case 'email_confirmed':
      return { change: 'Email confirmed without a code', icon: 'mail', iconTone: 'blue' };
    case 'coach_changed':
      return { change: `Moved${origin} to ${coachName}`, icon: 'swap-horizontal', iconTone: 'blue' };
    case 'cohort_changed':
      return {
        change: `Moved${origin} into a cohort with ${coachName}`,
        icon: 'calendar',
        iconTone: 'amber',
      };
  }
}

function AuditEventRow({ event }: { event: AuditEvent }) {
  const { change, ...iconProps } = describeChange(event);
  const author = event.actor ? `By ${event.actor.displayName} · ` : '';
  return (
    <ListRow
      {...iconProps}
      title={event.subject.displayName}
      subtitle={`${change}\n${author}${formatRelativeTime(event.createdAt)}`}
    />
  );
}

export function AuditLogScreen() {
  const query = useAuditEvents();
  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      renderItem={(event) => <AuditEventRow event={event} />}
      skeleton={<SkeletonRows />}
      emptyState={
        <EmptyState
          icon="time"
          title="No changes yet"
          message="Every change of role, coach or cohort is recorded here."
        />
      }
    />
  );
}
