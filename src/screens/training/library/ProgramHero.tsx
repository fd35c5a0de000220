import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CoverArt,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Stack,
  Touchable,
  WorkoutArt,
} from '../../../components';
import { useTodaySummary } from '../../../hooks/useDays';
import { applyOpacity, colors, figureBackdrops, radii, spacing } from '../../../theme';
import { selectCoverDemonstration } from '../../media/shared/coverDemonstration';

const REST_DEMONSTRATION = 'mermaid';

/** The member's current program, or a plain link to the week when today belongs to none. */
export function ProgramHero() {
  const navigation = useNavigation();
  const program = useTodaySummary().data?.day.program;
  const openWeek = () => navigation.navigate('Week');

  if (!program?.programWeek) {
    return (
      <RowGroup>
        <ListRow
          icon="calendar"
          iconTone="amber"
          title="Your week"
          subtitle="See what's ahead, move or pause"
          onPress={openWeek}
        />
      </RowGroup>
    );
  }

  const { title, weekNumber, weekCount } = program.programWeek;
  const demonstration = program.items.map(selectCoverDemonstration).find(Boolean) ?? REST_DEMONSTRATION;
  return (
    <Touchable onPress={openWeek}>
      <CoverArt
        type="workout"
        height={172}
        art={<WorkoutArt isBesideText demonstration={demonstration} backdrop={figureBackdrops[0]} />}
      >
        <Stack gap={4} style={styles.text}>
          <AppText variant="overline">{`Week ${weekNumber} of ${weekCount}`}</AppText>
          <AppText variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <Row gap={3} style={styles.weeks}>
            {Array.from({ length: weekCount }, (_, index) => (
              <View key={index} style={[styles.week, index < weekNumber && styles.startedWeek]} />
            ))}
          </Row>
          <Row gap={2}>
            <AppText variant="captionStrong">Your week</AppText>
            <Icon name="chevron-forward" size={14} />
          </Row>
        </Stack>
      </CoverArt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { width: '52%' },
  weeks: { marginVertical: spacing.xs },
  week: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.text, 0.3) },
  startedWeek: { backgroundColor: colors.text },
});
