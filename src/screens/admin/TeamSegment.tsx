import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamMember } from '../../api/generated';
import { Avatar, ListRow, ProgressBar, RowGroup, Screen, SectionHeader } from '../../components';
import { InvitationRow } from './InvitationRow';
import { InviteSheet } from './InviteSheet';
import { countLoad, describeTeamMember } from './roles';
import { TeamSearchFrame } from './TeamSearchFrame';
import { useTeamSearch } from './useTeamSearch';

/** A whole team is sorted by descending load, and each bar shows one coach's share of all coached members. */
function StaffList({ staff, isPartial }: { staff: TeamMember[]; isPartial: boolean }) {
  const navigation = useNavigation();
  const totalLoad = staff.reduce((sum, person) => sum + countLoad(person), 0);
  const sortedStaff = isPartial
    ? staff
    : [...staff].sort((first, second) => countLoad(second) - countLoad(first));
  return (
    <RowGroup>
      {sortedStaff.map((person) => (
        <ListRow
          key={person.id}
          leading={<Avatar name={person.displayName} />}
          title={person.displayName}
          subtitle={describeTeamMember(person)}
          trailing={
            !isPartial && countLoad(person) > 0 ? (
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
  const teamSearch = useTeamSearch();
  const { staff = [], invitations = [] } = teamSearch.query.data ?? {};
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen onRefresh={teamSearch.query.refetch}>
      <SectionHeader
        title="Members per coach"
        action={{ label: 'Invite', icon: 'person-add', onPress: () => setIsInviting(true) }}
      />
      <TeamSearchFrame teamSearch={teamSearch} listedCount={staff.length}>
        <StaffList staff={staff} isPartial={teamSearch.isPartial} />
      </TeamSearchFrame>
      {invitations.length > 0 && teamSearch.searchText === '' && (
        <>
          <SectionHeader title="Invited" />
          <RowGroup>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.email} invitation={invitation} />
            ))}
          </RowGroup>
        </>
      )}
      <InviteSheet isVisible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ loadBar: { width: 56 } });
