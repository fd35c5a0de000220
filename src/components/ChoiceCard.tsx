import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, radii, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { IconDisc, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { TickMark } from './Tick';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  /** With an icon the tick moves to the trailing edge. */
  icon?: IconName;
  iconTone?: Tone;
  /** A chip beside the title, such as "Save 37%". */
  badge?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  description,
  icon,
  iconTone,
  badge,
  trailing,
  isSelected,
  onPress,
}: ChoiceCardProps) {
  const tickMark = <TickMark isChecked={isSelected} />;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon ? <IconDisc name={icon} tone={iconTone} /> : tickMark}
      <Stack flex gap={1}>
        <Row gap="xs" wrap>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {badge ? <Chip label={badge} tone="primary" /> : null}
        </Row>
        {description ? (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        ) : null}
      </Stack>
      {trailing}
      {icon && tickMark}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.07) },
  title: { flexShrink: 1 },
});
