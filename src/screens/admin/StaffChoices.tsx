import { ChoiceCard, Stack } from '../../components';
import { describeTeamMember } from './roles';
import { TeamSearchFrame } from './TeamSearchFrame';
import type { StaffChoice } from './useTeamSearch';

export function StaffChoices({ label, choice }: { label: string; choice: StaffChoice }) {
  const { teamSearch, candidates, selected, setSelectedId } = choice;
  return (
    <TeamSearchFrame teamSearch={teamSearch} listedCount={candidates.length}>
      <Stack role="radiogroup" aria-label={label} gap="sm">
        {candidates.map((staff) => (
          <ChoiceCard
            key={staff.id}
            title={staff.displayName}
            description={describeTeamMember(staff)}
            isSelected={staff.id === selected?.id}
            onPress={() => setSelectedId(staff.id)}
          />
        ))}
      </Stack>
    </TeamSearchFrame>
  );
}
