export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order they were added. A failed task stops no other. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
