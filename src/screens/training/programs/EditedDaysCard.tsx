import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EditedDay } from '../../../api/generated';
import { AppText, Button, Card, Stack, SwitchRow } from '../../../components';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { describeDayTitles, formatDayTitle } from './programEdits';

const COLLAPSED_DAY_COUNT = 3;

interface EditedDaysCardProps {
  firstName: string;
  days: EditedDay[];
  isKept: boolean;
  onChange: (isKept: boolean) => void;
}

/** One member's manually edited days, with the option to keep or overwrite them. */
export function EditedDaysCard({ firstName, days, isKept, onChange }: EditedDaysCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);
  return (
    <Card style={styles.card}>
      <SwitchRow
        title={`Keep ${firstName}'s ${days.length === 1 ? 'edited day' : formatCount(days.length, 'edited day')}`}
        value={isKept}
        onChange={onChange}
      />
      <Stack gap="sm">
        {visibleDays.map(({ date, titles, templateTitles }) => {
          const currentText = describeDayTitles(titles);
          const templateText = templateTitles ? describeDayTitles(templateTitles) : 'Nothing planned';
          return (
            <Stack key={date} gap={2}>
              <AppText variant="overline" tone="muted">
                {formatDayTitle(date)}
              </AppText>
              <AppText variant="label">{isKept ? currentText : templateText}</AppText>
              <AppText variant="caption" tone={isKept ? 'muted' : 'amber'}>
                {isKept ? `The program has: ${templateText}` : `Replaces: ${currentText}`}
              </AppText>
            </Stack>
          );
        })}
        {visibleDays.length < days.length && (
          <Button label={`Show all ${days.length}`} variant="text" onPress={() => setIsExpanded(true)} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
