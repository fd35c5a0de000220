import { existsSync, readFileSync } from 'node:fs';

/** Only Linux reports it, in /proc. */
export const IS_PEAK_MEMORY_REPORTED = existsSync('/proc/self/status');

/** The highest resident memory that the running process `pid` has had. */
export function readPeakResidentMb(pid: number | undefined): number {
  return Number(/VmHWM:\s+(\d+) kB/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) / 1024;
}
