import { StyleSheet, View } from 'react-native';

import { ExerciseFigure, Icon } from '../../../components';
import { colors, radii } from '../../../theme';

/** The still figure of an exercise, for the leading edge of a row. An exercise without one has an icon. */
export function ExerciseThumbnail({ demonstration }: { demonstration: string | null | undefined }) {
  if (demonstration) return <ExerciseFigure demonstration={demonstration} style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, styles.placeholder]}>
      <Icon name="barbell" size={22} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 48 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
});
