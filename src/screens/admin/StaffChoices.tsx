import type { TeamMember } from '../../api/generated';
import { ChoiceCard, Stack } from '../../components';
import { describeTeamMember } from './roles';

interface StaffChoicesProps {
  label: string;
  candidates: TeamMember[];
  selectedId: string | undefined;
  onSelect: (staffId: string) => void;
}

export function StaffChoices({ label, candidates, selectedId, onSelect }: StaffChoicesProps) {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {candidates.map((staff) => (
        <ChoiceCard
          key={staff.id}
          title={staff.displayName}
          description={describeTeamMember(staff)}
          isSelected={staff.id === selectedId}
          onPress={() => onSelect(staff.id)}
        />
      ))}
    </Stack>
  );
}
