/** Returns a function that runs its tasks one at a time, in the order of the calls. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(runTask: () => Promise<Result>): Promise<Result> => {
    const task = lastTask.then(runTask);
    // Discards the result too, which the queue would otherwise retain until its next task.
    lastTask = Promise.allSettled([task]).then(() => undefined);
    return task;
  };
}
