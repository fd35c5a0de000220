import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { View } from 'react-native';

import { applyOpacity, tones, type Tone } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps) {
  return <Ionicons name={name} size={size} color={tones[tone]} aria-hidden />;
}

/** An icon on a tinted circle. `size` is the diameter of the circle. */
export function IconDisc({ name, size = 40, tone = 'primary' }: IconProps) {
  return (
    <View style={createDiscStyle(size, tone)}>
      <Icon name={name} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
}

export function createDiscStyle(size: number, tone: Tone) {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(tones[tone]),
  } as const;
}
