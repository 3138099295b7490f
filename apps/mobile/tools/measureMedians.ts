const ROUND_COUNT = 7;

/**
 * Runs the tasks in turn, `ROUND_COUNT` times, and returns each one's median in milliseconds.
 * `cleanUp` runs untimed after each task.
 */
export async function measureMedians(
  tasks: (() => unknown)[],
  cleanUp?: () => Promise<void>,
): Promise<number[]> {
  const runs = tasks.map((task) => ({ task, durations: [] as number[] }));
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const { task, durations } of runs) {
      const start = performance.now();
      await task();
      durations.push(performance.now() - start);
      await cleanUp?.();
    }
  }
  return runs.map(
    ({ durations }) => durations.sort((left, right) => left - right)[ROUND_COUNT >> 1] ?? NaN,
  );
}
