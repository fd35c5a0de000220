import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import type { GroupSessionDetail } from '../../api/generated';
import { AppText, Chip, IconDisc, ListRow } from '../../components';
import { applyOpacity, radii, tones } from '../../theme';
import { formatDateTime, formatTime, formatWeekday, parseDate } from '../../utils/dates';

export function GroupSessionRow({ session }: { session: GroupSessionDetail }) {
  const navigation = useNavigation();
  const { id, title, startsAt, host, isCancelled, recording, cohort } = session;
  const seats = cohort && `${cohort.seatedCount} of ${cohort.capacity}`;
  const status = isCancelled ? 'Cancelled' : recording ? 'Recording' : seats;
  const activeTone = cohort ? 'violet' : 'primary';
  const tone = isCancelled ? 'muted' : activeTone;

  function renderStatus() {
    if (recording) return <IconDisc name="play" size={34} />;
    return status ? <Chip label={status} tone={isCancelled ? 'error' : 'violet'} /> : undefined;
  }

  return (
    <ListRow
      title={title}
      titleTone={isCancelled ? 'muted' : 'default'}
      subtitle={[`${formatWeekday(startsAt)} ${formatTime(startsAt)}`, host?.displayName]
        .filter(Boolean)
        .join(' · ')}
      subtitleLines={1}
      accessibilityLabel={[title, formatDateTime(startsAt), status].filter(Boolean).join(', ')}
      leading={
        <View style={[styles.date, { backgroundColor: applyOpacity(tones[tone]) }]}>
          <AppText variant="smallStrong" tone={tone} allowFontScaling={false}>
            {format(parseDate(startsAt), 'MMM')}
          </AppText>
          <AppText variant="bodyStrong" tone={isCancelled ? 'muted' : 'default'} allowFontScaling={false}>
            {format(parseDate(startsAt), 'd')}
          </AppText>
        </View>
      }
      trailing={renderStatus()}
      onPress={() => navigation.navigate('GroupSession', { sessionId: id })}
    />
  );
}

const styles = StyleSheet.create({
  date: { width: 46, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
