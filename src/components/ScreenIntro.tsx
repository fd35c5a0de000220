import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';

interface ScreenIntroProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** The headline of a screen with a single task. */
export function ScreenIntro({ title, message, icon, tone }: ScreenIntroProps) {
  return (
    <Stack style={{ paddingVertical: spacing.xs }}>
      {icon && <IconDisc name={icon} tone={tone} size={56} />}
      <Stack gap="xs">
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        <AppText tone="muted">{message}</AppText>
      </Stack>
    </Stack>
  );
}
