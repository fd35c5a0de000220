import type { CheckInDetail } from '../../../api/generated';
import { AppText, Banner, Card, CardHeader, Screen } from '../../../components';
import { CycleWeekCard } from '../../cycle/CycleWeekCard';
import { AnswersCard } from './AnswersCard';
import { ReplyCard } from './ReplyCard';
import { WeekFiguresCard } from './WeekFiguresCard';

interface RepliedCheckInProps {
  firstName: string;
  checkIn: CheckInDetail;
  /** Text that was typed while another reply was stored; empty without any. */
  unsentReply: string;
}

/** The staff view of a check-in that has a reply. */
export function RepliedCheckIn({ firstName, checkIn, unsentReply }: RepliedCheckInProps) {
  return (
    <Screen>
      {unsentReply !== '' && (
        <>
          <Banner message="This check-in got a reply while you were writing, so yours wasn't sent." />
          <Card>
            <CardHeader title="What you wrote" subtitle="You can copy it into a message." />
            <AppText selectable>{unsentReply}</AppText>
          </Card>
        </>
      )}
      <AnswersCard title={`${firstName}'s answers`} checkIn={checkIn} />
      <WeekFiguresCard title="Her week" date={checkIn.date} figures={checkIn.figures} />
      <CycleWeekCard cycle={checkIn.cycle} />
      <ReplyCard checkIn={checkIn} />
    </Screen>
  );
}
