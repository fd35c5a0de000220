import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamMember } from '../../api/generated';
import {
  Avatar,
  ListRow,
  ProgressBar,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '../../components';
import { useTeam } from '../../hooks/admin/useTeam';
import { InvitationRow } from './InvitationRow';
import { InviteSheet } from './InviteSheet';
import { countLoad, describeTeamMember } from './roles';

/** Sorts `staff` by descending load. Each bar shows one coach's share of all coached members. */
function StaffList({ staff }: { staff: TeamMember[] }) {
  const navigation = useNavigation();
  const totalLoad = staff.reduce((sum, person) => sum + countLoad(person), 0);
  return (
    <RowGroup>
      {[...staff]
        .sort((first, second) => countLoad(second) - countLoad(first))
        .map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            subtitle={describeTeamMember(person)}
            trailing={
              countLoad(person) > 0 ? (
                <View style={styles.loadBar}>
                  <ProgressBar label="Share of all members" progress={countLoad(person) / totalLoad} />
                </View>
              ) : undefined
            }
            onPress={() => navigation.navigate('TeamMember', { staffId: person.id })}
          />
        ))}
    </RowGroup>
  );
}

export function TeamSegment() {
  const query = useTeam();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {({ staff, invitations }) => (
          <>
            <SectionHeader
              title="Members per coach"
              action={{ label: 'Invite', icon: 'person-add', onPress: () => setIsInviting(true) }}
            />
            <StaffList staff={staff} />
            {invitations.length > 0 && (
              <>
                <SectionHeader title="Invited" />
                <RowGroup>
                  {invitations.map((invitation) => (
                    <InvitationRow key={invitation.email} invitation={invitation} />
                  ))}
                </RowGroup>
              </>
            )}
          </>
        )}
      </QueryView>
      <InviteSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ loadBar: { width: 56 } });
