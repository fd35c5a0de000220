import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';

import { ChipGroup, ScreenFrame, SegmentedControl } from '../../components';
import { useFlaggedPostCount } from '../../hooks/community/useModeration';
import { useAccount } from '../../hooks/useAccount';
import { ModerationSegment } from '../community/moderation/ModerationSegment';
import { InsightsSegment } from '../insights/InsightsSegment';
import { MembersSegment } from './MembersSegment';
import { ProgramSegment } from './ProgramSegment';
import { TeamSegment } from './TeamSegment';

type Section = 'insights' | 'program' | 'team' | 'members' | 'moderation';
type ManageParams = { section: Section };

const ADMIN_SEGMENTS = [
  { value: 'program', label: 'Program' },
  { value: 'team', label: 'People' },
] as const;

const PEOPLE_SECTIONS = [
  { value: 'team', label: 'Team' },
  { value: 'members', label: 'Members' },
] as const;

export function ManageScreen({ route }: StaticScreenProps<ManageParams>) {
  const navigation = useNavigation<NavigationProp<{ Manage: ManageParams }, 'Manage'>>();
  const isAdmin = useAccount().role === 'admin';
  const flaggedPostCount = useFlaggedPostCount();
  // A lead can follow a link to an admin's section.
  const section = isAdmin || route.params.section === 'moderation' ? route.params.section : 'insights';
  const isPeopleSection = section === 'team' || section === 'members';
  const openSection = (value: Section) => navigation.setParams({ section: value });

  return (
    <ScreenFrame
      header={
        <>
          <SegmentedControl
            options={[
              { value: 'insights', label: 'Insights' },
              ...(isAdmin ? ADMIN_SEGMENTS : []),
              { value: 'moderation', label: 'Reports', badgeCount: flaggedPostCount },
            ]}
            value={isPeopleSection ? 'team' : section}
            onChange={openSection}
          />
          {isPeopleSection && (
            <ChipGroup label="People" options={PEOPLE_SECTIONS} value={section} onChange={openSection} />
          )}
        </>
      }
    >
      {section === 'insights' && <InsightsSegment />}
      {section === 'program' && <ProgramSegment />}
      {section === 'team' && <TeamSegment />}
      {section === 'members' && <MembersSegment />}
      {section === 'moderation' && <ModerationSegment />}
    </ScreenFrame>
  );
}
