import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeNotifier } from './fakeNotifier';

const isPreview = Platform.OS === 'web';

/** Null in a development build, which runs the real adapter. Expo Go lacks the native health modules. */
export const fakeHealthSource =
  isPreview || isRunningInExpoGo() ? createFakeHealthSource(isPreview ? localStorage : undefined) : null;

/** Null on a phone, which runs the real adapter. */
export const fakeNotifier = isPreview ? createFakeNotifier(localStorage) : null;
