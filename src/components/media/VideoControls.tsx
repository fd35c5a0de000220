import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, layout, spacing } from '../../theme';
import { formatTimer } from '../../utils/units';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { SeekBar } from './SeekBar';
import type { Playback } from './usePlayback';

const SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.62),
  applyOpacity(colors.background, 0.8),
] as const;
const SCRIM_LOCATIONS = [0, 0.35, 1] as const;

interface VideoControlsProps {
  playback: Playback;
  hasPlayButton: boolean;
  durationSeconds: number;
  speeds: readonly number[];
  markerSeconds: readonly number[];
  onEnterFullscreen: () => void;
}

export function VideoControls({
  playback,
  hasPlayButton,
  durationSeconds,
  speeds,
  markerSeconds,
  onEnterFullscreen,
}: VideoControlsProps) {
  const { isPlaying, positionSeconds, speed } = playback;
  const nextSpeed = speeds[(speeds.indexOf(speed) + 1) % speeds.length] ?? 1;

  return (
    <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.controls}>
      <Row gap={0} style={styles.buttons}>
        {hasPlayButton && (
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            variant="plain"
            onPress={isPlaying ? playback.pause : playback.play}
          />
        )}
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.2}
          style={[styles.time, !hasPlayButton && styles.leadingTime]}
        >
          {`${formatTimer(positionSeconds)} / ${formatTimer(durationSeconds)}`}
        </AppText>
        {speeds.length > 1 && (
          <Touchable
            aria-label={`Speed ${speed}×`}
            onPress={() => playback.changeSpeed(nextSpeed)}
            style={styles.speed}
          >
            <AppText variant="label" tone={speed === 1 ? 'default' : 'primary'} maxFontSizeMultiplier={1.2}>
              {`${speed}×`}
            </AppText>
          </Touchable>
        )}
        <IconButton icon="expand" label="Full screen" variant="plain" onPress={onEnterFullscreen} />
      </Row>
      <SeekBar
        positionSeconds={positionSeconds}
        durationSeconds={durationSeconds}
        markerSeconds={markerSeconds}
        onSeek={playback.seekTo}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  buttons: { marginHorizontal: -spacing.md, marginBottom: -spacing.xs },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  leadingTime: { marginLeft: spacing.md },
  speed: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
