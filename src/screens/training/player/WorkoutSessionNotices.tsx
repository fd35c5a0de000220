import { useNavigation } from '@react-navigation/native';

import type { WorkoutLog } from '../../../api/generated';
import { Banner } from '../../../components';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatRelativeDay } from '../../../utils/dates';

/** `today`, `yesterday`, `tomorrow` or `Mon, Jan 11`. */
export function formatDayInSentence(date: string): string {
  const dayName = formatRelativeDay(date);
  return dayName.includes(',') ? dayName : dayName.toLowerCase();
}

interface WorkoutSessionNoticesProps {
  date: string;
  /** The item's latest log on `date`. */
  savedLog: WorkoutLog | undefined;
  isWorkout: boolean;
  wasResumed: boolean;
  onRestart: () => void;
  onChangeDate: (date: string) => void;
}

export function WorkoutSessionNotices({
  date,
  savedLog,
  isWorkout,
  wasResumed,
  onRestart,
  onChangeDate,
}: WorkoutSessionNoticesProps) {
  const navigation = useNavigation();
  const today = useLocalToday();
  const dayName = formatDayInSentence(date);
  const editAction = savedLog && {
    label: 'Edit log',
    onPress: () =>
      navigation.navigate('WorkoutLogEditor', {
        workoutLogId: savedLog.id,
        date,
        contentId: savedLog.contentId,
      }),
  };

  return (
    <>
      {wasResumed && (
        <Banner
          tone="blue"
          icon="play-circle"
          message="Picking up where you left off."
          action={{ label: 'Start over', onPress: onRestart }}
        />
      )}
      {savedLog && (
        <Banner
          tone="primary"
          icon="checkmark-circle"
          message={date === today ? "You've done this today." : `Done for ${dayName}.`}
          action={isWorkout ? editAction : undefined}
        />
      )}
      {date !== today && (
        <Banner
          tone="blue"
          icon="calendar"
          message={`Counts for ${dayName}.`}
          action={{ label: 'Use today', onPress: () => onChangeDate(today) }}
        />
      )}
    </>
  );
}
