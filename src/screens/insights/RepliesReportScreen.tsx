import type { CoachReplies } from '../../api/generated';
import { AppText, EmptyState, RowGroup } from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { LIMITS } from '../../utils/limits';
import { formatCount, formatNumber } from '../../utils/numbers';
import { describeReplyTime, getCoachName, getReplyTone } from './formats';
import { ReportScreen } from './ReportScreen';
import { ShareRow } from './ShareBar';
import { useOpenMembers } from './useOpenMembers';

const WINDOW_TEXT = `in the last ${LIMITS.ACTIVITY_DAY_COUNT} days`;

const METHOD = [
  'A question waits from the first of a member\'s messages until her coach replies. "Typically" is the median wait: half of the replies were faster.',
  'A question still unanswered after a day counts against the share. A newer one is counted once it is answered or its day is up.',
  'A reply belongs to whoever sent it, so a covering coach has her own. Plan updates and messages to many members answer nothing, and a message marked as answered is not counted.',
];

function CoachRow({ replies }: { replies: CoachReplies }) {
  const { openMembers } = useOpenMembers();
  const { coach, questionCount, onTimeCount, onTimePercent, overdueCount } = replies;
  const name = getCoachName(replies);
  const caption = [
    `${formatNumber(onTimeCount)} of ${formatCount(questionCount, 'question')}`,
    describeReplyTime(replies),
    ...(overdueCount > 0 ? [`${formatNumber(overdueCount)} still waiting`] : []),
  ].join(' · ');
  const openLateMembers = () =>
    openMembers(
      { group: 'late_reply', coachId: coach?.id },
      'Waited over a day',
      `${name}: members who waited over a day ${WINDOW_TEXT}.`,
    );
  return (
    <ShareRow
      title={name}
      percent={onTimePercent}
      tone={getReplyTone(replies)}
      caption={caption}
      onPress={onTimeCount < questionCount ? openLateMembers : undefined}
    />
  );
}

export function RepliesReportScreen() {
  const query = useInsights();
  return (
    <ReportScreen query={query} report="replies" method={METHOD}>
      {({ replies }) =>
        replies.length === 0 ? (
          <EmptyState
            icon="chatbubbles"
            title="No questions yet"
            message={`There is nothing to count ${WINDOW_TEXT}.`}
          />
        ) : (
          <>
            <AppText tone="muted">
              Questions asked {WINDOW_TEXT}, and the share answered within a day.
            </AppText>
            <RowGroup>
              {replies.map((coachReplies) => (
                <CoachRow key={coachReplies.coach?.id ?? ''} replies={coachReplies} />
              ))}
            </RowGroup>
          </>
        )
      }
    </ReportScreen>
  );
}
