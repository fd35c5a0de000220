import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** iOS shows lock-screen controls only for a player that does not mix. */
const AUDIO_SETTINGS = {
  mixed: {
    audioMixingMode: 'mixWithOthers',
    staysActiveInBackground: false,
    showNowPlayingNotification: false,
  },
  background: {
    audioMixingMode: 'doNotMix',
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
  },
} satisfies Record<string, Partial<VideoPlayer>>;

export interface PlaybackOptions {
  /**
   * `mixed`, the default, plays over other apps' music. `background` interrupts it, and continues while the
   * phone is locked. Read when the player is created.
   */
  audioMode?: keyof typeof AUDIO_SETTINGS;
  /** Shown on the lock screen in `background` mode. */
  title?: string;
  startSeconds?: number;
  /** Restarts at the end, and never calls `onEnd`. Read when the player is created. */
  isLooping?: boolean;
  /** Called on each change while the video plays or seeks, about four times a second. */
  onPositionChange?: (positionSeconds: number) => void;
  onEnd?: () => void;
  onError?: () => void;
}

function updatePlayer(
  player: VideoPlayer,
  settings: Partial<Pick<VideoPlayer, 'currentTime' | 'playbackRate'>>,
): void {
  Object.assign(player, settings);
}

/** Reports the current status too: a local file can be ready before the subscription exists. */
function subscribeToStatus(player: VideoPlayer, listener: (status: VideoPlayerStatus) => void): () => void {
  const subscription = player.addListener('statusChange', ({ status }) => listener(status));
  listener(player.status);
  return () => subscription.remove();
}

/** Plays `uri`. A new `uri` continues from the same position, at the same speed, playing if it was. */
export function usePlayback(
  uri: string | null,
  {
    audioMode = 'mixed',
    title,
    startSeconds = 0,
    isLooping = false,
    onPositionChange,
    onEnd,
    onError,
  }: PlaybackOptions,
) {
  const player = useVideoPlayer(uri === null ? null : { uri, metadata: { title } }, (newPlayer) => {
    Object.assign(newPlayer, AUDIO_SETTINGS[audioMode]);
    newPlayer.loop = isLooping;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const [loaded, setLoaded] = useState<{ player: VideoPlayer; durationSeconds: number } | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(startSeconds);
  const [speed, setSpeed] = useState(1);
  const isFocused = useIsFocused();
  const hasEndedRef = useRef(false);
  const isLoaded = loaded?.player === player;

  function updatePosition(seconds: number): void {
    if (seconds === positionSeconds) return;
    setPositionSeconds(seconds);
    onPositionChange?.(seconds);
  }

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    setIsBuffering(status === 'loading');
    if (status === 'error') {
      setLoaded(null);
      onError?.();
    }
    if (status !== 'readyToPlay' || isLoaded) return;
    updatePlayer(player, {
      currentTime: positionSeconds < player.duration ? positionSeconds : 0,
      playbackRate: speed,
    });
    const shouldPlay = isPlaying && isFocused;
    if (shouldPlay) player.play();
    else player.pause();
    setIsPlaying(shouldPlay);
    setLoaded({ player, durationSeconds: player.duration });
  });
  useEffect(() => subscribeToStatus(player, (status) => handleStatus(status)), [player]);
  useEventListener(player, 'playingChange', (event) => {
    // A player also stops while it buffers or after it fails; playback must resume after both.
    if (isLoaded && (event.isPlaying || player.status === 'readyToPlay')) setIsPlaying(event.isPlaying);
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => isLoaded && updatePosition(currentTime));
  useEventListener(player, 'playToEnd', () => {
    if (!isLoaded || isLooping) return;
    hasEndedRef.current = true;
    setIsPlaying(false);
    onEnd?.();
  });

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  function seekTo(seconds: number): void {
    const currentTime = Math.max(0, Math.min(seconds, loaded?.durationSeconds ?? seconds));
    hasEndedRef.current = false;
    if (isLoaded) updatePlayer(player, { currentTime });
    updatePosition(currentTime);
  }

  function play(): void {
    if (hasEndedRef.current) seekTo(0);
    setIsPlaying(true);
    if (isLoaded) player.play();
  }

  function pause(): void {
    setIsPlaying(false);
    if (isLoaded) player.pause();
  }

  function changeSpeed(playbackRate: number): void {
    setSpeed(playbackRate);
    if (!isLoaded) return;
    updatePlayer(player, { playbackRate });
    // On iOS, setting the rate starts a paused player.
    if (!isPlaying) player.pause();
  }

  const durationSeconds = loaded?.durationSeconds;
  const isWaiting = isPlaying && (isBuffering || !isLoaded);
  return {
    player,
    isPlaying,
    isWaiting,
    positionSeconds,
    durationSeconds,
    speed,
    play,
    pause,
    seekTo,
    changeSpeed,
  };
}

export type Playback = ReturnType<typeof usePlayback>;
