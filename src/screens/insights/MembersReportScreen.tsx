import { AppText, ListRow, RowGroup } from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { formatNumber } from '../../utils/numbers';
import { MEMBER_FIGURES, type MemberFigure } from './memberFigures';
import { ReportScreen } from './ReportScreen';
import { useOpenMembers } from './useOpenMembers';

const METHOD = [
  'Complimentary access and test purchases are left out, and so are deleted accounts.',
  'A month starts at midnight in your time zone.',
];

export function MembersReportScreen() {
  const query = useInsights();
  const { openFigure } = useOpenMembers();
  return (
    <ReportScreen query={query} report="members" method={METHOD}>
      {({ members }) => (
        <RowGroup>
          {Object.entries(MEMBER_FIGURES).map(([group, { countKey, title, method, icon, tone }]) => (
            <ListRow
              key={group}
              icon={icon}
              iconTone={tone}
              title={title}
              subtitle={method}
              trailing={<AppText variant="title">{formatNumber(members[countKey])}</AppText>}
              onPress={() => openFigure(group as MemberFigure)}
            />
          ))}
        </RowGroup>
      )}
    </ReportScreen>
  );
}
