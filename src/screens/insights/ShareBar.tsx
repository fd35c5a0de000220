import { StyleSheet } from 'react-native';

import { AppText, Icon, ProgressBar, Row, Stack, Touchable } from '../../components';
import { spacing, type Tone } from '../../theme';

interface ShareBarProps {
  title: string;
  percent: number;
  tone?: Tone;
}

export function ShareBar({ title, percent, tone }: ShareBarProps) {
  return (
    <Stack gap="xs">
      <Row>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label">{percent}%</AppText>
      </Row>
      <ProgressBar label={title} progress={percent / 100} tone={tone} height={6} />
    </Stack>
  );
}

interface ShareRowProps extends ShareBarProps {
  caption: string;
  onPress?: () => void;
}

/** A `ShareBar` with a caption, for a `RowGroup`. */
export function ShareRow({ caption, onPress, ...barProps }: ShareRowProps) {
  const content = (
    <Stack gap="xs" style={styles.row}>
      <ShareBar {...barProps} />
      <Row>
        <AppText variant="caption" tone="muted" style={styles.title}>
          {caption}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Row>
    </Stack>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({ title: { flex: 1 }, row: { paddingVertical: spacing.md } });
