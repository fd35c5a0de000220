import { NativeModules } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
// Expo Go has the native modules of these two packages, but jest-expo does not mock them.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));

/** Loads the dev services and the release entry with the real libraries. Each platform's test file calls it. */
export function defineLaunchTests() {
  test('Jest, like Expo Go, lacks the native modules outside the Expo SDK', () => {
    const { AppleHealthKit, Compressor, HealthConnect } = NativeModules;

    expect([AppleHealthKit, Compressor, HealthConnect].filter(Boolean)).toEqual([]);
  });

  test('in Expo Go, the dev services replace each adapter that needs such a module', () => {
    const { fakeBackgroundTask } = require('../dev/closedApp');
    const { fakeMediaShrinker } = require('../dev/fakeMediaShrinker');
    const { fakeHealthSource } = require('../dev/habitFakes');

    const { backgroundTask, healthSource, mediaShrinker } = require('../dev/devServices').createDevServices();

    expect(backgroundTask).toBe(fakeBackgroundTask);
    expect(healthSource).toBe(fakeHealthSource);
    expect(mediaShrinker.shrinkVideo).toBe(fakeMediaShrinker.shrinkVideo);
  });

  test('the release entry defines the background task without rendering', () => {
    Object.assign(process.env, {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
      EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
    });

    require('../index');

    expect(require('expo-task-manager').isTaskDefined('sorrel-background-sync')).toBe(true);
  });
}
