import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, accessibilityLabel, style, ...viewProps }: CardProps) {
  const sharedProps = { 'aria-label': accessibilityLabel, style: [styles.card, style], ...viewProps };
  return onPress ? <Touchable onPress={onPress} {...sharedProps} /> : <View {...sharedProps} />;
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  action?: Action;
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, action, trailing }: CardHeaderProps) {
  return (
    <Stack gap={2}>
      <Row>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {trailing}
        {action && <Button variant="text" style={styles.headerAction} {...action} />}
      </Row>
      {subtitle ? (
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </Stack>
  );
}

export function SectionHeader({ title, action }: Pick<CardHeaderProps, 'title' | 'action'>) {
  return (
    <Row style={styles.sectionHeader}>
      <AppText variant="overline" tone="muted" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.headerAction} {...action} />}
    </Row>
  );
}

interface RowGroupProps {
  children: ReactNode;
  /** `plain` omits the card, for rows inside a `Card` or a `Sheet`. */
  variant?: 'card' | 'plain';
}

/** Separates its children with dividers. */
export function RowGroup({ children, variant = 'card' }: RowGroupProps) {
  return (
    <View style={variant === 'card' && [styles.card, styles.rowGroup]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn so that consecutive rows look like a `RowGroup`. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  headerAction: { marginVertical: -spacing.md },
  sectionHeader: { marginTop: spacing.xs },
  rowGroup: { gap: 0, paddingVertical: 2 },
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // The margin gives every item the same height. FlashList ignores a change of one pixel, which leaves a gap.
  lastItem: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
