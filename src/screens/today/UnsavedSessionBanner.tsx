import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useOverdueDraftContentId } from '../../stores/workoutDrafts';

/** Reopens a draft whose item is no longer listed on Today after midnight. */
export function UnsavedSessionBanner() {
  const navigation = useNavigation();
  const contentId = useOverdueDraftContentId(useAccount().id, useLocalToday());
  if (!contentId) return null;
  return (
    <Banner
      tone="blue"
      icon="play-circle"
      message="Your last session isn't saved."
      action={{ label: 'Continue', onPress: () => navigation.navigate('Player', { contentId }) }}
    />
  );
}
