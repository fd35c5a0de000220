import { useState } from 'react';

import { SegmentedControl } from '../../../components';
import { useRoster, useRosterCoaches } from '../../../hooks/coaching/useRoster';
import { useAccount } from '../../../hooks/useAccount';
import { RosterList } from './RosterList';
import { TeamRoster } from './TeamRoster';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'team', label: 'Team' },
] as const;

function LeadRoster() {
  const { id: staffId } = useAccount();
  const ownMembers = useRoster().data;
  const coaches = useRosterCoaches().data;
  const [chosenScope, setChosenScope] = useState<'own' | 'team'>();
  if (coaches?.every(({ id }) => id === staffId)) return <RosterList />;

  const hasNoOwnWork = ownMembers?.every(({ coach, needs }) => coach === null && needs.length === 0);
  const scope = chosenScope ?? (hasNoOwnWork ? 'team' : 'own');
  const header = <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setChosenScope} />;
  return scope === 'own' ? <RosterList header={header} /> : <TeamRoster header={header} />;
}

export function RosterScreen() {
  return useAccount().role === 'coach' ? <RosterList /> : <LeadRoster />;
}
