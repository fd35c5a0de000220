import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { MemberOverview } from '../../api/generated';
import { AppText, Card, Row, Stack } from '../../components';
import { useMemberOverview } from '../../hooks/coaching/useRoster';
import { spacing, type Tone } from '../../theme';

const WEEK_DAY_COUNT = 7;

/** `value` is undefined until `overview` has loaded, and when nothing was due. */
function listFigures(overview: MemberOverview | undefined): { label: string; tone: Tone; value?: string }[] {
  const { adherence, adherencePercent = null, foodDayCount, proteinDayCount } = overview ?? {};
  return [
    {
      label: 'adherence',
      tone: 'primary',
      value: adherencePercent === null ? undefined : `${adherencePercent}%`,
    },
    {
      label: 'sessions',
      tone: 'violet',
      value: adherence?.dueItemCount
        ? `${adherence.completedItemCount}/${adherence.dueItemCount}`
        : undefined,
    },
    { label: 'food days', tone: 'amber', value: overview && `${foodDayCount}/${WEEK_DAY_COUNT}` },
    { label: 'on protein', tone: 'blue', value: overview && `${proteinDayCount}/${WEEK_DAY_COUNT}` },
  ];
}

/** Shows staff the Roster's figures for the member's last 7 days. Hidden during typing. */
export function WeekStrip({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const figures = listFigures(useMemberOverview(memberId).data);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  const summary = figures.map(({ label, value = 'none' }) => `${label} ${value}`).join(', ');
  return (
    <Card
      accessibilityLabel={`Her last 7 days: ${summary}`}
      onPress={() => navigation.navigate('MemberDetail', { memberId }, { pop: true })}
      style={styles.card}
    >
      <AppText variant="small" tone="muted" align="center">
        Her last 7 days
      </AppText>
      <Row gap="xs" align="flex-start">
        {figures.map(({ label, tone, value }) => (
          <Stack key={label} flex gap={0} align="center">
            <AppText variant="bodyStrong" tone={value ? tone : 'muted'} numberOfLines={1}>
              {value ?? '–'}
            </AppText>
            <AppText variant="small" tone="muted" align="center">
              {label}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
