import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { CheckInPrompt } from '../../api/generated';
import { ListRow, RowGroup } from '../../components';

/** Today's link to a check-in that is due, or to a recent reply. */
export const CheckInPromptCard = memo(function CheckInPromptCard({ prompt }: { prompt: CheckInPrompt }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {prompt.state === 'due' ? (
        <ListRow
          icon="clipboard"
          iconTone="blue"
          title="Your weekly check-in"
          subtitle="Under a minute. Your numbers are filled in."
          onPress={() => navigation.navigate('CheckIn')}
        />
      ) : (
        <ListRow
          icon="chatbubble-ellipses"
          title="Your coach replied"
          subtitle="Read her notes on your check-in"
          onPress={() => navigation.navigate('CheckInDetail', { checkInId: prompt.checkInId })}
        />
      )}
    </RowGroup>
  );
});
