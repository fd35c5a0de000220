import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useRosterCoaches } from '../../../hooks/coaching/useRoster';
import { getFirstName } from '../../../utils/names';
import { RosterList } from './RosterList';

export function CoachRosterScreen({ route }: StaticScreenProps<{ coachId: string }>) {
  const { coachId } = route.params;
  const navigation = useNavigation();
  const coachName = useRosterCoaches().data?.find(({ id }) => id === coachId)?.displayName;
  useLayoutEffect(() => {
    if (coachName) navigation.setOptions({ title: `${getFirstName(coachName)}'s members` });
  }, [coachName, navigation]);
  return <RosterList coachId={coachId} />;
}
