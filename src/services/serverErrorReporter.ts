import axios, { isAxiosError } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { ErrorReport } from '../api/generated';
import { LIMITS } from '../utils/limits';
import type { ErrorReporter } from './errorReporting';

const SOURCE_INTERVAL_MS = 10 * 60 * 1000;
const REQUEST_TIMEOUT_MS = 12_000;
/** Captures a frame's function name and its position in the bundle, and not the bundle's path. */
const FRAME_PATTERN = /^\s+at ([\w.$<>]{1,80}) \(.*?:(\d+:\d+)\)$/gm;

const toIdentifier = (value: unknown) => /^[\w.-]{1,80}$/.exec(String(value ?? ''))?.[0];

/** Omits the error's message, which can quote what the user typed. */
function createReport(source: string, error: unknown): ErrorReport {
  const { name, code, stack }: Partial<Error> & { code?: unknown } = Object(error);
  return {
    source,
    name: toIdentifier(name),
    code: toIdentifier(code),
    frames: [...(stack ?? '').matchAll(FRAME_PATTERN)]
      .slice(0, LIMITS.MAX_ERROR_FRAME_COUNT)
      .map(([, functionName, position]) => `${functionName}:${position}`),
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version,
  };
}

/**
 * Sends errors to the server's log without credentials, at most one per `source` in 10 minutes.
 * A failed request is not reported: the server has logged it, or was unreachable.
 */
export function createServerErrorReporter(apiUrl: string): ErrorReporter {
  const sentAtBySource = new Map<string, number>();
  return (source, error) => {
    const sentAt = sentAtBySource.get(source);
    if (isAxiosError(error) || (sentAt && Date.now() - sentAt < SOURCE_INTERVAL_MS)) return;
    sentAtBySource.set(source, Date.now());
    // A report that fails is dropped, since reporting that failure would loop.
    void Promise.allSettled([
      axios.post(`${apiUrl}/error-reports`, createReport(source, error), { timeout: REQUEST_TIMEOUT_MS }),
    ]);
  };
}
