import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Chip, Row, RowGroup, Stack, type Action } from '../../../components';
import { applyOpacity, colors, layout, spacing } from '../../../theme';

interface DayCardProps {
  title: string;
  isToday?: boolean;
  /** Describes a day without items. */
  emptyLabel?: string;
  pauseLabel?: string;
  action?: Action;
  /** One `ListRow` for each item. */
  children: ReactNode;
}

/** One day of a program, as members and staff see it. */
export function DayCard({ title, isToday, emptyLabel, pauseLabel, action, children }: DayCardProps) {
  return (
    <Card style={[styles.card, isToday && styles.today]}>
      <Row style={styles.header}>
        <Row flex wrap gap="xs">
          <AppText variant="overline" tone={isToday ? 'primary' : 'muted'} role="heading">
            {title}
          </AppText>
          {pauseLabel ? (
            <Chip label={pauseLabel} tone="amber" icon="pause" />
          ) : emptyLabel ? (
            <Chip label={emptyLabel} />
          ) : null}
        </Row>
        {action && <Button variant="text" accessibilityLabel={`${action.label}, ${title}`} {...action} />}
      </Row>
      <Stack style={!emptyLabel && styles.rows}>
        <RowGroup variant="plain">{children}</RowGroup>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  today: { borderColor: applyOpacity(colors.primary, 0.5) },
  header: { minHeight: layout.touchTarget },
  rows: { marginTop: -spacing.sm },
});
