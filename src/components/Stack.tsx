import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

/** Lays children out vertically. */
export function Stack({ gap = 'md', align, justify, flex, style, ...viewProps }: StackProps) {
  const layoutStyle: ViewStyle = {
    gap: typeof gap === 'number' ? gap : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layoutStyle, flex && { flex: 1 }, style]} {...viewProps} />;
}

/** Lays children out horizontally, centered on the cross axis. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[rowStyle, style]} {...stackProps} />;
}
