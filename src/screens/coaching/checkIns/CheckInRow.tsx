import { useNavigation } from '@react-navigation/native';

import type { CheckIn } from '../../../api/generated';
import { Chip, ListRow } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatRelativeDay } from '../../../utils/dates';
import { RATING_SCALES } from './ratingScales';

/** Opens the member's or the coach's view of `checkIn`, depending on the account's role. */
export function CheckInRow({ memberId, checkIn }: { memberId: string; checkIn: CheckIn }) {
  const navigation = useNavigation();
  const isOwn = useAccount().id === memberId;
  const today = useMemberToday();
  const checkInId = checkIn.id;
  return (
    <ListRow
      title={formatRelativeDay(checkIn.date, today)}
      subtitle={RATING_SCALES.map(({ name, title }) => `${title} ${checkIn[name]}`).join(' · ')}
      trailing={
        checkIn.repliedAt ? <Chip label="Replied" tone="primary" /> : <Chip label="Waiting" tone="amber" />
      }
      onPress={() =>
        isOwn
          ? navigation.navigate('CheckInDetail', { checkInId })
          : navigation.navigate('CheckInReview', { memberId, checkInId })
      }
    />
  );
}
