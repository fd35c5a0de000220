import type { ContentCompletion } from '../../api/generated';
import { AppText, EmptyState, ListRow, RowGroup, SectionHeader } from '../../components';
import { useContentRanking } from '../../hooks/insights/useInsights';
import type { Tone } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { formatCount, formatNumber } from '../../utils/numbers';
import { ReportScreen } from './ReportScreen';
import { ShareRow } from './ShareBar';

const METHOD = [
  `Of the times that something was on a member's plan in the last ${LIMITS.ACTIVITY_DAY_COUNT} full days, the share that she finished on its day. Paused days and days without access are left out.`,
  `It is ranked once it has been planned ${LIMITS.MIN_RANKED_PLAN_COUNT} times. The export lists everything.`,
  '"Done most often" also counts what members chose from the Library, once per member and day.',
];

function Ranking({ title, items, tone }: { title: string; items: ContentCompletion[]; tone: Tone }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {items.map((item) => (
          <ShareRow
            key={item.id}
            title={item.title}
            percent={item.finishedPercent}
            tone={tone}
            caption={`Finished ${formatNumber(item.finishedCount)} of ${formatCount(item.plannedCount, 'time')}`}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ContentReportScreen() {
  const query = useContentRanking();
  return (
    <ReportScreen query={query} report="content" method={METHOD}>
      {({ mostFinished, leastFinished, mostLogged }) => (
        <>
          <Ranking title="Most finished" items={mostFinished} tone="primary" />
          <Ranking title="Least finished" items={leastFinished} tone="amber" />
          {mostLogged.length > 0 && (
            <>
              <SectionHeader title="Done most often" />
              <RowGroup>
                {mostLogged.map(({ id, title, logCount }) => (
                  <ListRow
                    key={id}
                    title={title}
                    trailing={<AppText tone="muted">{formatCount(logCount, 'time')}</AppText>}
                  />
                ))}
              </RowGroup>
            </>
          )}
          {mostFinished.length + mostLogged.length === 0 && (
            <EmptyState
              icon="barbell"
              title="Nothing to rank yet"
              message="This fills in as members train."
            />
          )}
        </>
      )}
    </ReportScreen>
  );
}
