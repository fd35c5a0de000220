import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { HealthReading } from '../src/api/generated';
import { toLocalDate } from '../src/utils/dates';
import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeNotifier } from './fakeNotifier';

/** The same values as today's synced entries in the demo seed. */
const DEMO_READINGS: HealthReading[] = [
  { date: toLocalDate(), habitKey: 'steps', source: 'health', value: 6240 },
  { date: toLocalDate(), habitKey: 'sleep_min', source: 'wearable', value: 440 },
];

const isPreview = Platform.OS === 'web';

/** Null in a development build, which runs the real adapter. Expo Go lacks the native health modules. */
export const fakeHealthSource =
  isPreview || isRunningInExpoGo()
    ? createFakeHealthSource(isPreview ? localStorage : undefined, DEMO_READINGS)
    : null;

/** Null on a phone, which runs the real adapter. */
export const fakeNotifier = isPreview ? createFakeNotifier(localStorage) : null;
