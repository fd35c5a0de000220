import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';

import { ScreenFrame, SegmentedControl } from '../../components';
import { ModerationSegment } from '../community/moderation/ModerationSegment';
import { MembersSegment } from './MembersSegment';
import { ProgramSegment } from './ProgramSegment';
import { TeamSegment } from './TeamSegment';

const SECTIONS = [
  { value: 'program', label: 'Program' },
  { value: 'team', label: 'Team' },
  { value: 'members', label: 'Members' },
  { value: 'moderation', label: 'Moderation' },
] as const;

type ManageParams = {
  section: (typeof SECTIONS)[number]['value'];
};

export function ManageScreen({ route }: StaticScreenProps<ManageParams>) {
  const { section } = route.params;
  const navigation = useNavigation<NavigationProp<{ Manage: ManageParams }, 'Manage'>>();
  return (
    <ScreenFrame
      header={
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'program' && <ProgramSegment />}
      {section === 'team' && <TeamSegment />}
      {section === 'members' && <MembersSegment />}
      {section === 'moderation' && <ModerationSegment />}
    </ScreenFrame>
  );
}
