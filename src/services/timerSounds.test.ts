import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceTimerSounds } from './timerSounds';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = { currentTime: 0, seekTo: jest.fn(), play: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  createAudioPlayer.mockReturnValue(player);
});

test('restores mixing before each sound', async () => {
  const { playSound } = createDeviceTimerSounds();

  await playSound('tick');
  await playSound('tick');

  const expectedCall = [expect.objectContaining({ interruptionMode: 'mixWithOthers' })];
  expect(setAudioModeAsync.mock.calls).toEqual([expectedCall, expectedCall]);
});

test('keeps the audio session active for a playing video', async () => {
  await createDeviceTimerSounds().playSound('finish');

  expect(createAudioPlayer.mock.calls[0][1]).toEqual({ keepAudioSessionActive: true });
});

test('resolves when the audio session is refused', async () => {
  player.play.mockImplementation(() => {
    throw new Error('AVAudioSession activation failed');
  });

  await expect(createDeviceTimerSounds().playSound('finish')).resolves.toBeUndefined();
});
