import { StyleSheet } from 'react-native';

import { applyOpacity, fonts, radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  /** A bold lead-in, on the same line as `message`. */
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  title,
  message,
  tone = 'amber',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle',
  action,
}: BannerProps) {
  useVoiceOverAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: applyOpacity(tones[tone]) }]}
    >
      <Icon name={icon} size={19} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.message}>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {title && message ? ' ' : null}
        {message}
      </AppText>
      {action && <Button variant="text" tone="default" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.field },
  message: { flex: 1, fontFamily: fonts.regular },
  action: { marginVertical: -spacing.sm },
});
