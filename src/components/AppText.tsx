import { Text, type TextProps } from 'react-native';

import { tones, typography, type TextVariant, type Tone } from '../theme';

const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', tone = 'default', align, style, ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: tones[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
