import { VideoView } from 'expo-video';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { applyOpacity, colors, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { usePlayback, type Playback, type PlaybackOptions } from './usePlayback';
import { VideoControls } from './VideoControls';

export type VideoHandle = Pick<Playback, 'play' | 'pause' | 'seekTo' | 'positionSeconds'>;

export interface VideoFrameProps extends PlaybackOptions {
  uri: string | null;
  /** Shown until the player has measured it. */
  durationSeconds?: number | null;
  aspectRatio?: number;
  /** Covers the video until it first plays or seeks. */
  poster?: ReactNode;
  /** The speed button cycles through these. */
  speeds?: readonly number[];
  /** Positions to mark on the seek bar. */
  markerSeconds?: readonly number[];
  /** Replaces the controls. `isStalled` is false while the video plays from its buffer. */
  renderProblem?: (isStalled: boolean) => ReactNode;
  ref?: Ref<VideoHandle>;
}

/** A video with its controls. It plays any `uri`; for a file on the server, use `VideoPlayer`. */
export function VideoFrame({
  uri,
  durationSeconds,
  aspectRatio = 16 / 9,
  poster,
  speeds = [1],
  markerSeconds = [],
  renderProblem,
  ref,
  ...playbackOptions
}: VideoFrameProps) {
  const playback = usePlayback(uri, playbackOptions);
  const { player, isPlaying, isWaiting, positionSeconds, play, pause, seekTo } = playback;
  const viewRef = useRef<VideoView>(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const [initialSeconds] = useState(positionSeconds);
  useImperativeHandle(ref, () => ({ play, pause, seekTo, positionSeconds }));

  const problem = renderProblem?.(!isPlaying || isWaiting);
  const isAtStart = positionSeconds === initialSeconds;
  const isUnstarted = isAtStart && !isPlaying;
  const hasPoster = isUnstarted || (isAtStart && isWaiting);

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <VideoView
        ref={viewRef}
        player={player}
        playsInline
        contentFit="contain"
        // A surface view ignores the rounded corners on Android.
        surfaceType="textureView"
        nativeControls={isFullscreen}
        fullscreenOptions={{ enable: true, orientation: aspectRatio > 1.5 ? 'landscape' : 'default' }}
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
        style={styles.video}
      />
      {hasPoster && <View style={StyleSheet.absoluteFill}>{poster}</View>}
      {problem ? (
        <View style={[styles.overlay, styles.problem]}>{problem}</View>
      ) : (
        <>
          <Pressable
            role="button"
            aria-label="Play"
            // Once playback has begun, the bar's button serves screen readers.
            aria-hidden={!isUnstarted}
            tabIndex={isUnstarted ? 0 : -1}
            onPress={isPlaying ? pause : play}
            style={styles.overlay}
          >
            {isWaiting && <ActivityIndicator color={colors.text} />}
            {isUnstarted && (
              <View style={styles.playDisc}>
                <Icon name="play" size={24} />
              </View>
            )}
          </Pressable>
          <VideoControls
            playback={playback}
            hasPlayButton={!isUnstarted}
            durationSeconds={playback.durationSeconds ?? durationSeconds ?? 0}
            speeds={speeds}
            markerSeconds={markerSeconds}
            onEnterFullscreen={() => void viewRef.current?.enterFullscreen()}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.cover, overflow: 'hidden', backgroundColor: colors.field },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  problem: {
    padding: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: applyOpacity(colors.surfaceRaised, 0.94),
  },
  playDisc: {
    width: 56,
    height: 56,
    paddingLeft: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
