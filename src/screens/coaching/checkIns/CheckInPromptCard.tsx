import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { CheckInPrompt } from '../../../api/generated';
import { ListRow, RowGroup } from '../../../components';

/** Today's links to a recent reply and to a check-in that is due. */
export const CheckInPromptCard = memo(function CheckInPromptCard({ prompt }: { prompt: CheckInPrompt }) {
  const navigation = useNavigation();
  const { isDue, repliedCheckInId } = prompt;
  return (
    <RowGroup>
      {repliedCheckInId && (
        <ListRow
          icon="chatbubble-ellipses"
          title="Your coach replied"
          subtitle="Read her notes on your check-in"
          onPress={() => navigation.navigate('CheckInDetail', { checkInId: repliedCheckInId })}
        />
      )}
      {isDue && (
        <ListRow
          icon="clipboard"
          iconTone="blue"
          title="Your weekly check-in"
          subtitle="Under a minute. Your numbers are filled in."
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
    </RowGroup>
  );
});
