import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { colors, radii } from '../../theme';
import { formatTimer } from '../../utils/units';

const THUMB_SIZE = 13;
const MARKER_SIZE = 9;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  markerSeconds: readonly number[];
  onSeek: (positionSeconds: number) => void;
}

export function SeekBar({ positionSeconds, durationSeconds, markerSeconds, onSeek }: SeekBarProps) {
  const [width, setWidth] = useState(1);
  const pageOffsetRef = useRef(0);
  const toPercent = (seconds: number) =>
    `${Math.min(100, (100 * seconds) / (durationSeconds || 1))}%` as const;

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    onSeek(((nativeEvent.pageX - pageOffsetRef.current) / width) * durationSeconds);
  }

  function startDrag(event: GestureResponderEvent): boolean {
    // On Android, locationX is relative to whichever view is under the finger once it leaves this one.
    pageOffsetRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
    // Stops the enclosing scroll view from taking the gesture.
    return true;
  }

  return (
    <View
      accessible
      // iOS gives the `slider` role no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label="Video position"
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSeconds)}
      aria-valuenow={Math.round(positionSeconds)}
      aria-valuetext={`${formatTimer(positionSeconds)} of ${formatTimer(durationSeconds)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(
          positionSeconds +
            ((nativeEvent.actionName === 'increment' ? 1 : -1) * durationSeconds) / ACCESSIBILITY_STEP_COUNT,
        )
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: toPercent(positionSeconds) }]} />
        {markerSeconds.map((seconds, index) => (
          <View key={index} style={[styles.marker, { left: toPercent(seconds) }]} />
        ))}
        <View style={[styles.thumb, { left: toPercent(positionSeconds) }]} />
      </View>
    </View>
  );
}

const createDotStyle = (size: number, backgroundColor: string) =>
  ({
    position: 'absolute',
    width: size,
    height: size,
    marginLeft: -size / 2,
    borderRadius: radii.pill,
    backgroundColor,
  }) as const;

const styles = StyleSheet.create({
  target: { height: 34, paddingTop: 10 },
  track: {
    height: 5,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  marker: createDotStyle(MARKER_SIZE, colors.amber),
  thumb: createDotStyle(THUMB_SIZE, colors.text),
});
