import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with the button role and the pressed feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: layout.pressedOpacity }]}
      {...pressableProps}
    />
  );
}
