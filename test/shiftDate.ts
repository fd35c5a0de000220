/**
 * Makes `Date` advance in real time from `startTime`. Jest's fake `Date` advances in ticks that lag under
 * load, which makes `Pressable` miscalculate the press duration.
 */
export function shiftDate(startTime: Date): void {
  const getRealTimeMs = Date.now;
  const offsetMs = startTime.getTime() - getRealTimeMs();
  Date.now = () => getRealTimeMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
  });
}
