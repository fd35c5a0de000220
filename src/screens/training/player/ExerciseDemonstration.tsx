import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseFigure, Icon } from '../../../components';
import { useIsOffline } from '../../../stores/connectivity';
import { gradients, radii } from '../../../theme';
import { VideoPlayer } from '../../media/shared/VideoPlayer';
import type { ExerciseRows } from './setRows';

/** Fills its parent with the staff clip of `exercise`, or with its figure when it has none or the app is offline. */
export function ExerciseDemonstration({ exercise }: Pick<ExerciseRows, 'exercise'>) {
  const { name, clipId, demonstration } = exercise;
  const isOffline = useIsOffline();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const hasClip = clipId && !isOffline;

  const figure = demonstration ? (
    <ExerciseFigure demonstration={demonstration} isAnimated style={styles.fill} />
  ) : (
    <LinearGradient colors={gradients.coverGreen} style={[styles.fill, styles.centered]}>
      {!hasClip && <Icon name="barbell" size={64} />}
    </LinearGradient>
  );
  if (!hasClip) return figure;
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setAspectRatio(layout.width / layout.height)
      }
    >
      <VideoPlayer media={clipId} isLooping title={name} aspectRatio={aspectRatio} poster={figure} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, borderRadius: radii.cover, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
