import { AppText, EmptyState, RowGroup } from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { LIMITS } from '../../utils/limits';
import { formatCount, formatNumber } from '../../utils/numbers';
import { STEP_TEXTS } from './formats';
import { ReportScreen } from './ReportScreen';
import { ShareRow } from './ShareBar';
import { useOpenMembers } from './useOpenMembers';

const WINDOW_TEXT = `in the last ${LIMITS.FUNNEL_DAY_COUNT} days`;

const METHOD = [
  'Each bar is the share who reached that step. Recent sign-ups may still be on their way.',
  'A trial or complimentary access counts as subscribed. A first plan counts once her coach confirms it. Accounts with only test purchases are left out.',
];

export function FunnelReportScreen() {
  const query = useInsights();
  const { openMembers } = useOpenMembers();
  return (
    <ReportScreen query={query} report="funnel" method={METHOD}>
      {({ funnel }) =>
        funnel[0]?.reachedCount ? (
          <>
            <AppText tone="muted">Everyone who signed up {WINDOW_TEXT}.</AppText>
            <RowGroup>
              {funnel.map(({ step, reachedCount, percent, stoppedCount }) => {
                const { label, membersTitle } = STEP_TEXTS[step];
                const hasStopped = step !== 'first_plan' && stoppedCount > 0;
                const description = `Signed up ${WINDOW_TEXT}. Latest step: ${label.toLowerCase()}.`;
                return (
                  <ShareRow
                    key={step}
                    title={label}
                    percent={percent}
                    tone={step === 'first_plan' ? 'primary' : 'blue'}
                    caption={
                      formatCount(reachedCount, 'person', 'people') +
                      (hasStopped ? ` · ${formatNumber(stoppedCount)} still at this step` : '')
                    }
                    onPress={
                      stoppedCount > 0
                        ? () => openMembers({ group: 'funnel', step }, membersTitle, description)
                        : undefined
                    }
                  />
                );
              })}
            </RowGroup>
          </>
        ) : (
          <EmptyState
            icon="funnel"
            title="No recent sign-ups"
            message={`No one created an account ${WINDOW_TEXT}.`}
          />
        )
      }
    </ReportScreen>
  );
}
