import { View } from 'react-native';

import { fonts, type Tone } from '../theme';
import { AppText } from './AppText';
import { createDiscStyle } from './Icon';

const AVATAR_TONES = ['primary', 'blue', 'violet', 'amber', 'error'] as const;

interface TextDiscProps {
  text: string;
  size?: number;
  tone?: Tone;
}

/** Up to three characters on a tinted circle, such as a weekday or a step number. */
export function TextDisc({ text, size = 40, tone = 'muted' }: TextDiscProps) {
  return (
    <View style={createDiscStyle(size, tone)}>
      <AppText
        tone={tone}
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The initials of `name`, in a tone that is stable for that name. */
export function Avatar({ name, size }: { name: string; size?: number }) {
  return (
    <View aria-hidden>
      <TextDisc text={getInitials(name)} size={size} tone={selectTone(name)} />
    </View>
  );
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}
