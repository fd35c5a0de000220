import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  subtitleTone?: Tone;
  /** The line limit of `subtitle`. Unlimited by default. */
  subtitleLines?: number;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon disc, with an `Avatar` for example. */
  leading?: ReactNode;
  /** Display-only content inside the touch target. Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  /** A control with its own touch target, such as a `Tick`, so that screen readers reach both. */
  control?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A row without a background. Render it in a `RowGroup`, a `RowGroupItem` or a `Card`. */
export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'muted',
  subtitleLines,
  icon,
  iconTone,
  leading,
  trailing,
  control,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && control === undefined;
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={iconTone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={titleTone} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone={subtitleTone} numberOfLines={subtitleLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconTone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** The switch's name for screen readers. Default: `title`. */
  switchLabel?: string;
}

export function SwitchRow({ value, onChange, disabled, switchLabel, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          // A native Switch ignores `aria-label`.
          accessibilityLabel={switchLabel ?? rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          color={colors.text}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
